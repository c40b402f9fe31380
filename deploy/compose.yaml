name: kiem

x-service: &service
  image: kiem
  pull_policy: never
  read_only: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  # Uploads are buffered here, so they never reach this host's disk.
  tmpfs: ['/tmp:size=1g']
  logging:
    driver: local

x-environment: &environment
  PUBLIC_URL: https://${DOMAIN:?}
  # The owner's password is for the migrate service alone.
  MIGRATION_DATABASE_URL: ''

x-application: &application
  <<: *service
  restart: unless-stopped
  env_file: .env
  environment: *environment
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *service
    build: ..
    command: kiem migrate
    environment:
      DATABASE_URL: ${MIGRATION_DATABASE_URL:?}

  api:
    <<: *application
    environment:
      <<: *environment
      # The API publishes no port, and the proxy replaces any X-Forwarded-For that a client sends.
      FORWARDED_ALLOW_IPS: '*'
    volumes: &credentials
      - ./credentials:/run/credentials:ro
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')
      start_period: 60s

  worker:
    <<: *application
    command: celery --quiet --app kiem.tasks.production worker --concurrency 2
    volumes: *credentials

  scheduler:
    <<: *application
    command: celery --quiet --app kiem.tasks.production beat

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging:
      driver: local

networks:
  default:
    # Without it, Docker relays IPv6 clients from one address, and they share one rate limit.
    enable_ipv6: true

volumes:
  certificates:
