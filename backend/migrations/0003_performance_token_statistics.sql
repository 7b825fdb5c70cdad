-- With the default sample, the planner overestimates rare words several times. It would then read
-- performances in date order until a page is full, instead of using the GIN index.
ALTER TABLE "performance_search" ALTER COLUMN "tokens" SET STATISTICS 400;
