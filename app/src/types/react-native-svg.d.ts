import 'react-native-svg';

// phosphor-react-native is imported as source and passes className to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
