FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app

# npm checks the lockfile against every workspace's manifest, though it installs only the server's.
COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspace backend --workspace rules && npm cache clean --force

COPY rules rules
COPY backend backend

USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://localhost:${process.env.PORT || 3000}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "backend/server.js"]
