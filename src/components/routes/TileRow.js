import { Column } from '../Column';
import { Row } from '../Row';

export function TileRow({ tiles: [leftTile, rightTile] }) {
  return (
    <Row gap="md" align="stretch">
      <Column isFlexible>{leftTile}</Column>
      <Column isFlexible>{rightTile}</Column>
    </Row>
  );
}
