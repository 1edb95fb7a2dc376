export * from './auth';
export * from './codes';
export * from './common';
export * from './home';
export * from './orderDetail';
export * from './orders';
export * from './records';
export * from './resources';
