// The server mounts the web app under /app. Phones must not get that prefix in their links and asset paths.
module.exports = ({ config }) => ({ ...config, experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_PATH } });
