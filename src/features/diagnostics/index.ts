export { DiagnosticsProvider, useScreenNameSetter } from './components/DiagnosticsProvider';
