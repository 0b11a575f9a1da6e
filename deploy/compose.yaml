# Two replicas behind nginx, published on this machine only. See docs/hosting.md.
name: ai-food-water-tracker

x-server: &server
  build: ..
  restart: unless-stopped
  read_only: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  cpus: 2
  mem_limit: 2g
  stop_grace_period: 25s
  environment:
    TOKEN: ${TOKEN:?Set TOKEN to a secret of at least 16 characters}
    PUBLIC_URL: ${PUBLIC_URL:-}
    TRUSTED_PROXIES: 172.30.87.0/24

services:
  server-1: *server
  server-2: *server
  proxy:
    image: nginx:1.28-alpine
    restart: unless-stopped
    ports: ['${PUBLISH:-127.0.0.1:8787}:8080']
    volumes: ['./nginx.conf:/etc/nginx/nginx.conf:ro']
    depends_on:
      server-1: { condition: service_healthy, restart: true }
      server-2: { condition: service_healthy, restart: true }

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.87.0/24 }]
