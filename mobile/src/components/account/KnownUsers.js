import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";

/** The people whom a shared device lets in with no signal. */
export const KnownUsers = ({ users, onPick }) => (
  <Card>
    <Text variant="heading">Who is driving?</Text>
    {users.map((user) => (
      <Button
        key={user.id}
        label={user.name}
        icon="person"
        look="outline"
        onPress={() => onPick(user)}
      />
    ))}
    <Button label="Someone else" look="plain" onPress={() => onPick(null)} />
  </Card>
);
