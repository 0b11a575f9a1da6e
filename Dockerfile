FROM node:24-bookworm-slim AS manifests
WORKDIR /srv
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/
COPY app/package.json app/

# No package needs its install script, and onnxruntime's would fetch CUDA libraries.
FROM manifests AS web
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN node scripts/web-bundle.ts

FROM manifests
RUN npm ci --workspace server --omit dev --ignore-scripts --no-audit --no-fund && npm cache clean --force
COPY core core
COPY server server

# The models are in the image, so a new replica needs neither the hub nor a writable disk.
ENV MODEL_FOLDER=/srv/models LISTEN=0.0.0.0 PORT=8787
ARG HF_ENDPOINT
RUN node server/src/cli/main.ts download
COPY --from=web /srv/dist/web dist/web

USER 1000:1000
EXPOSE 8787
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node", "server/src/cli/main.ts"]
CMD ["serve", "--web", "dist/web"]
