# nginx, two server processes and PostgreSQL. Copy .env.example to .env first; docs/hosting.md has the steps.
name: bowls

services:
  nginx:
    image: nginx:stable-alpine
    restart: unless-stopped
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./nginx/bowls.conf:/etc/nginx/conf.d/default.conf:ro
      - ./nginx/upstream.compose.conf:/etc/nginx/conf.d/upstream.conf:ro
      - /etc/letsencrypt:/etc/letsencrypt:ro
      - /var/www/html:/var/www/html:ro
    depends_on:
      app:
        condition: service_healthy
        # nginx looks the app's addresses up only when it starts.
        restart: true

  app:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    deploy:
      replicas: 2
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 4000
      DATA_DIR: /data
      DATABASE_URL: postgres://bowls:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/bowls
      TRUST_PROXY: uniquelocal
    volumes:
      - backups:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: bowls
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which is closed while the image is still setting a new database up.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, bowls]
      interval: 5s
      retries: 12

volumes:
  backups:
  database:
