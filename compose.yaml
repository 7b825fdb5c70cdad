services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: ripieno
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username ripieno
      interval: 5s

  server:
    build: .
    # The server finishes its requests and running jobs before it exits.
    stop_grace_period: 1m
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://ripieno@database/ripieno
      PGPASSWORD: ${DATABASE_PASSWORD:?}
      TRUST_PROXY: uniquelocal
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - media:/media-store

volumes:
  database:
  media:
