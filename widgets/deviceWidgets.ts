export * from './noWidgets';
