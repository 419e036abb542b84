import { startApplication } from './application.js';

const app = await startApplication();
app.enableShutdownHooks();
