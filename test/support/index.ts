export * from './builders';
export {
  changeAppState,
  performSystemBack,
  pressAndroidBack,
} from './deviceEvents';
export { renderApp } from './renderApp';
export { advanceTime, settleApp } from './settleApp';
export * from './userActions';
