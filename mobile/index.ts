import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './services';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
