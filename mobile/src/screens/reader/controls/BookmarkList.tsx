import { type Bookmark, bookmarkNameSchema } from '@ripieno/core/contracts/annotations';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/fields/SubmitButton';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/overlays/toast';
import { RoundButton } from '../../../components/RoundButton';
import { Column } from '../../../components/Stack';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { saveBookmark } from '../../../services/bookmarks';
import { formatPartName, type ReaderPage } from '../readerPages';

const formSchema = z.object({ name: bookmarkNameSchema });

function BookmarkForm({
  initialName,
  onSave,
}: {
  initialName: string;
  onSave: (name: string) => void;
}): ReactNode {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: initialName },
    onSubmit: ({ name }) => onSave(name),
  });
  return (
    <Column gap="sm">
      <TextField
        label="Bookmark name"
        placeholder="Letter C, Coda, 2nd movement"
        autoFocus
        onSubmitEditing={() => void form.submit()}
        {...form.bindField('name')}
      />
      <SubmitButton form={form} label="Save bookmark" />
    </Column>
  );
}

interface BookmarkListProps {
  page: ReaderPage;
  /** Those of `page`'s part. */
  bookmarks: Bookmark[];
  onOpenPage: (page: number) => void;
}

export function BookmarkList({ page, bookmarks, onOpenPage }: BookmarkListProps): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const partName = formatPartName(page.part.score);
  const currentName = bookmarks.find((bookmark) => bookmark.page === page.page)?.name;

  function removeBookmark(bookmark: Bookmark): void {
    saveBookmark(bookmark, null, partName);
    showToast(`Removed “${bookmark.name}”`, {
      label: 'Undo',
      onPress: () => saveBookmark(bookmark, bookmark.name, partName),
    });
  }

  function saveName(name: string): void {
    saveBookmark(page, name, partName);
    setEditing(false);
  }

  return (
    <Column gap="xs">
      {isEditing ? (
        <BookmarkForm initialName={currentName ?? ''} onSave={saveName} />
      ) : (
        <Button
          label={currentName ? 'Rename this bookmark' : `Bookmark page ${page.page}`}
          icon="bookmark-outline"
          variant="secondary"
          onPress={() => setEditing(true)}
        />
      )}
      {bookmarks.map((bookmark) => (
        <ListRow
          key={bookmark.page}
          title={bookmark.name}
          subtitle={`Page ${bookmark.page}`}
          leading={<Icon name="bookmark" color="accent" />}
          onPress={() => onOpenPage(bookmark.page)}
          accessory={
            <RoundButton
              label={`Remove ${bookmark.name}`}
              icon="trash-outline"
              surface="card"
              onPress={() => removeBookmark(bookmark)}
            />
          }
        />
      ))}
    </Column>
  );
}
