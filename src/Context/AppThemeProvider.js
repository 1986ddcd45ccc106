import { ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { THEMES } from '../Themes/themes';

const AppThemeProvider = ({ children }) => {
  const appearance = useSelector(state => state.settings.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;

  return <ThemeProvider theme={THEMES[mode]}>{children}</ThemeProvider>;
};

export default AppThemeProvider;
