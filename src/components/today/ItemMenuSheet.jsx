import { MAX_LENGTH } from '../../domain/limits';
import { useItemMenu } from '../../hooks/today/useItemMenu';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** Mount it only while `sheet` has a value, so that each opening starts a new form. */
export function ItemMenuSheet({ sheet }) {
  const menu = useItemMenu(sheet);
  return (
    <Sheet sheet={sheet} title={menu.title} onDismiss={menu.saveComment}>
      <TextField
        label="Comment"
        placeholder="What should the others know?"
        multiline
        lengthLimit={MAX_LENGTH.comment}
        value={menu.comment}
        error={menu.error}
        onChangeText={menu.changeComment}
      />
      {menu.isFlagged ? (
        <>
          <Button label="Save comment" onPress={menu.saveComment} />
          <Button label="Mark as Unconfirmed" variant="secondary" onPress={menu.markUnconfirmed} />
        </>
      ) : (
        <>
          <Button
            label="Mark as Needs attention"
            icon="alert-circle"
            onPress={menu.markAttention}
          />
          <Button label="Save comment only" variant="secondary" onPress={menu.saveComment} />
        </>
      )}
    </Sheet>
  );
}
