import { screen } from '@testing-library/react-native';

export const getHomeTab = () => screen.getByRole('button', { name: 'Bridge' });
export const queryButton = name => screen.queryByRole('button', { name });
export const queryHeading = name => screen.queryByRole('heading', { name });
