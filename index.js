import React from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/Native/createNativeServices';

// Created outside the component: a recording outlives Android's activity.
const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
