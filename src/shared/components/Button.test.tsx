import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('does not let the renderer flatten the view that hides the label while loading', () => {
  render(<Button label="Save" isLoading onPress={() => {}} />);

  const hiddenView = screen.root.find(node => /\bopacity-0\b/.test(node.props.className ?? ''));

  expect(hiddenView.props.collapsable).toBe(false);
});
