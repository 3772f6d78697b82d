version: "2"
run:
  build-tags: [nomsgpack]
linters:
  default: standard
  enable: [bodyclose, copyloopvar, depguard, errorlint, gocritic, nilerr, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        socket-io:
          files: ["!**/internal/realtime/**"]
          deny:
            - pkg: github.com/googollee/go-socket.io
              desc: the library is archived, and only internal/realtime guards it
        gorm:
          files: ["!**/internal/store/**"]
          deny:
            - pkg: gorm.io
              desc: domain packages declare a repository interface that internal/store implements
        gin:
          files: ["!**/internal/httpapi/**", "!**/api/**"]
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only internal/httpapi speaks HTTP
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
