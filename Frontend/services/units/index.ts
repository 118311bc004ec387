export { getDisplayUnit, getUnitLabel, type Quantity } from './conversion';
export * from './formatting';
export * from './parsing';
