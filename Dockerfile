# The full image has the compiler that SQLite's driver needs where no ready-made binary can be had.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/bowls
RUN npm init --yes && npm install /tmp/bowling-competition-manager-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/bowls /opt/bowls
RUN install --directory --owner node --group node --mode 700 /data
ENV PATH=/opt/bowls/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --interval=15s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["bowling-competition-manager"]
