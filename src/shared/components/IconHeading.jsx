import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** Takes `title` and the props of IconTile. */
export function IconHeading({ title, ...tileProps }) {
  return (
    <Row>
      <IconTile {...tileProps} />
      <Stack fill>
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </Stack>
    </Row>
  );
}
