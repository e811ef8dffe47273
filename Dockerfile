FROM node:24-slim AS build
WORKDIR /app
COPY . .
# Without --legacy-peer-deps, an optional peer of drizzle-orm installs all of Expo.
RUN npm ci --legacy-peer-deps --workspace apps/server --workspace apps/console \
  && npm run build \
  && npm ci --legacy-peer-deps --workspace apps/server --omit dev

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MAP_DIRECTORY=/data/maps
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/server apps/server
COPY --from=build /app/apps/console/dist apps/console/dist
RUN mkdir -p /data/maps && chown node:node /data/maps
USER node
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "apps/server/dist/main.js"]
