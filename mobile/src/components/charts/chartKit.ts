export { BarChart, DonutChart, LineChart } from 'react-native-chart-kit/v2';
