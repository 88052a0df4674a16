# A family's server: the app, Caddy for HTTPS, and a nightly backup. See docs/family-setup.md.
name: garbage-day

x-service: &service
  restart: unless-stopped
  # Unlike Docker's default, this driver rotates its files.
  logging:
    driver: local

x-app-image: &app-image
  <<: *service
  build:
    context: .
    dockerfile: deploy/docker/Dockerfile
  init: true
  cap_drop: [ALL]
  security_opt: ["no-new-privileges:true"]
  volumes:
    - data:/data
    - backups:/backups

services:
  app:
    <<: *app-image
    environment:
      MAX_HOUSEHOLDS: ${MAX_HOUSEHOLDS:-1}
      TRUSTED_PROXIES: 1
      VOICE_SKILL_SECRET: ${VOICE_SKILL_SECRET:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    # The server gives running requests 30 seconds.
    stop_grace_period: 40s

  backup:
    <<: *app-image
    # Each day gets one backup, at the first try after midnight.
    entrypoint:
      - sh
      - -c
      - while true; do garbage-collection-schedule backup /backups --keep 14; sleep 3600; done
    environment:
      TZ: Asia/Tokyo
    network_mode: none
    healthcheck:
      test: find /backups -name 'schedule-????-??-??.db' -mtime -2 | grep -q .
    depends_on:
      app:
        condition: service_healthy

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?Put your server's name in .env, as in DOMAIN=garbage.example.com}
      APP_ADDRESS: app:8787
    ports:
      - "80:80"
      - "443:443"
      - "443:443/udp"
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  backups:
  certificates:
