import { type ComponentType, lazy } from 'react';
import type * as Native from './chartKit';

/** Keeps the chart library out of the main web bundle. */
function createLazyChart<Name extends keyof typeof Native>(name: Name): (typeof Native)[Name] {
  const chart: unknown = lazy(async () => {
    const charts = await import('react-native-chart-kit/v2');
    return { default: charts[name] as ComponentType };
  });
  return chart as (typeof Native)[Name];
}

export const BarChart = createLazyChart('BarChart');
export const DonutChart = createLazyChart('DonutChart');
export const LineChart = createLazyChart('LineChart');
