FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build

FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIR=/media-store
WORKDIR /ripieno
COPY --from=build /source/dist .
RUN install -d -o node -g node /media-store
USER node
VOLUME /media-store
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server/main.js"]
