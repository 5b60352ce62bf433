FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /opt/geofence
RUN npm install --prefix . /tmp/geofence-entry-alert-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/geofence /opt/geofence
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/geofence/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["geofence-entry-alert"]
CMD ["serve"]
