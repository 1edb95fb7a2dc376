import { render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';

import { Gradient } from '../../../src/shared/platform/native/Gradient';

it('covers the padding with the native gradient view', () => {
  render(<Gradient colors={['red', 'blue']} style={{ padding: 16 }} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toEqual({
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  });
});
