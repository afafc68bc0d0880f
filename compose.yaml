services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://kettlehour@database:5432/kettlehour
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PORT: 3000
      # The port is open on loopback only, so every request comes through your HTTPS proxy.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-1}
    ports:
      - 127.0.0.1:${PORT:-3000}:3000
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: kettlehour
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username kettlehour
      interval: 3s
      retries: 20

volumes:
  data:
