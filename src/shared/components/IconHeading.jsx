import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

/** Takes `title` and the props of IconTile. */
export function IconHeading({ title, ...tileProps }) {
  return (
    <Row>
      <IconTile {...tileProps} />
      <Text fill role="heading" variant="headline">
        {title}
      </Text>
    </Row>
  );
}
