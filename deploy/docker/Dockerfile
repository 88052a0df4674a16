# Build from the repository's root, as docker-compose.yml does.

FROM node:24-slim AS build
WORKDIR /app
COPY . .
RUN npm pack

FROM node:24-slim
RUN --mount=type=bind,from=build,source=/app,target=/app \
  npm install --global --ignore-scripts --no-audit --no-fund /app/garbage-collection-schedule-*.tgz \
  && npm cache clean --force
# A new volume takes the owner and mode of the folder that it is mounted on.
RUN install -d -o node -g node -m 700 /data /backups

ENV HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8787
HEALTHCHECK --interval=30s --timeout=10s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["garbage-collection-schedule"]
