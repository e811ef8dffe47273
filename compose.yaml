# Settings come from .env; see docs/self-hosting.md.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://northing:${POSTGRES_PASSWORD:?}@database:5432/northing
      # A proxy on the host reaches the container from Docker's private network.
      TRUST_PROXY: uniquelocal
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - maps:/data/maps
    depends_on:
      database:
        condition: service_healthy
    logging:
      # Unlike the default driver, this one rotates its files.
      driver: local

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: northing
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # During its first start, PostgreSQL answers only on a Unix socket.
      test: pg_isready --host 127.0.0.1 --username northing
      interval: 5s
      retries: 24
    logging:
      driver: local

volumes:
  database:
  maps:
