# One image for the API (with the console), the worker, the scheduler and the operator's commands.

FROM node:24-slim AS console
WORKDIR /source
COPY package.json package-lock.json .npmrc tsconfig.base.json ./
COPY common/package.json common/
COPY console/package.json console/
COPY mobile/package.json mobile/
RUN npm ci --workspace console --workspace common --no-audit --no-fund
COPY common common
COPY console console
RUN npm run build --workspace console

FROM python:3.11-slim AS server
RUN pip install --no-cache-dir 'poetry>=2,<3'
WORKDIR /app/server
COPY server/pyproject.toml server/poetry.lock server/poetry.toml server/README.md server/alembic.ini ./
RUN poetry install --only main --no-root --compile
COPY server/kiem kiem
COPY server/migrations migrations
RUN poetry install --only-root

FROM python:3.11-slim
COPY --from=server /app/server /app/server
COPY --from=console /source/console/dist /app/console
ENV PATH=/app/server/.venv/bin:$PATH CONSOLE_DIRECTORY=/app/console PYTHONUNBUFFERED=1
WORKDIR /app/server
RUN useradd --uid 10001 kiem
USER 10001
EXPOSE 8000
CMD ["uvicorn", "--factory", "kiem.main:create_production_app", "--host=0.0.0.0", \
    "--lifespan=on", "--log-level=warning", "--no-access-log", "--no-server-header", \
    "--timeout-worker-healthcheck=15", "--timeout-graceful-shutdown=20", \
    "--ws-max-size=4096", "--ws-per-message-deflate=false"]
