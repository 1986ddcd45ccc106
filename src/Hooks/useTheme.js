import { useTheme as useElementsTheme } from '@rneui/themed';

const useTheme = () => {
  const { theme } = useElementsTheme();
  return { palette: theme.colors, isDark: theme.mode === 'dark' };
};

export default useTheme;
