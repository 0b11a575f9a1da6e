export const loadPlot = () => import('./plot');
