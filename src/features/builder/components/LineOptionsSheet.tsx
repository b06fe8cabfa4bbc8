import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Card } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { TextPrompt } from '../../../components/TextPrompt';
import { lineTitle } from '../../../domain/item';
import { useAction } from '../../../infrastructure/hooks/useAction';
import type { RoomLines } from '../application/RoomLines';
import type { DraftLine } from '../domain/draft';
import { anotherLine, parseLineNote, putLine } from '../domain/lineEdits';

interface Props {
  lines: RoomLines;
  line: DraftLine;
  onRemove: () => void;
  onClose: () => void;
}

export function LineOptionsSheet({ lines, line, onRemove, onClose }: Props): ReactElement {
  const [isNoting, setIsNoting] = useState(false);
  const putting = useAction(async (put: DraftLine) => lines.change(room => putLine(room, put)), {
    failure: 'Could not change the line. Try again.',
    onDone: onClose,
  });
  return (
    <Sheet title={lineTitle(line)} onClose={onClose}>
      {isNoting ? (
        <TextPrompt
          label="Note"
          hint="Prints under the item, like “Customer supplies the fixture”."
          initial={line.note}
          parse={parseLineNote}
          submitLabel="Save note"
          action={{ ...putting, run: note => putting.run({ ...line, note }) }}
        />
      ) : (
        <>
          <Notice message={putting.error} />
          <Card>
            <MenuRow
              icon="note"
              label={line.note ? 'Edit note' : 'Add note'}
              value="Prints on the quote"
              onPress={() => setIsNoting(true)}
            />
            <MenuRow
              icon="copy"
              label="Add another line"
              value="The same item, with its own price and note"
              onPress={() => putting.run(anotherLine(line))}
            />
            {lines.line(line.key) && (
              <MenuRow isDanger icon="remove" label="Remove from room" onPress={onRemove} />
            )}
          </Card>
        </>
      )}
    </Sheet>
  );
}
