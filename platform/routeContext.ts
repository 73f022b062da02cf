export { ctx as routeContext } from 'expo-router/_ctx';
