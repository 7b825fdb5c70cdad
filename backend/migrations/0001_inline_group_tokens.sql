-- Keeps a group's tokens in its row. The planner does not count the cost of reading TOAST values,
-- so it would check every group for a rare word instead of using the GIN index.
ALTER TABLE "group_search" SET (toast_tuple_target = 8160);
