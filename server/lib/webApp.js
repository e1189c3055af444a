import express from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";

const POLICY_DIRECTIVES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web writes inline styles.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "blob:", "data:"],
  mediaSrc: ["'self'", "blob:"],
  workerSrc: ["'self'", "blob:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function createContentSecurityPolicy(crashReports) {
  const crashOrigins = crashReports ? [new URL(crashReports.endpoint).origin] : [];
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { ...POLICY_DIRECTIVES, connectSrc: ["'self'", "blob:", ...crashOrigins] },
  });
}

function setCacheHeader(response, filePath) {
  const isImmutable = CONTENT_HASH.test(filePath);
  response.setHeader(
    "Cache-Control",
    isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

/** Serves the web build in `webDirectory` under /app/. `crashReports` is the optional setting. */
export function serveWebBuild(app, webDirectory, crashReports) {
  const serveFiles = expressStaticGzip(webDirectory, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: { setHeaders: setCacheHeader },
  });
  const router = express.Router();
  router.use(createContentSecurityPolicy(crashReports), serveFiles);
  router.get("/{*deepLink}", (request, response, next) => {
    // A missing script of an earlier release must fail instead of receiving the page.
    if (/^\/(_expo|assets)\//.test(request.path)) return response.sendStatus(404);
    response.setHeader("Cache-Control", "no-cache");
    response.sendFile("index.html", { root: webDirectory }, (error) => error && next(error));
  });
  app.use("/app", router);
}
