export { version as APP_VERSION } from '../../../app.json';
