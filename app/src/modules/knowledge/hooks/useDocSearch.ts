import { DOC_KINDS, type Doc, type DocKind } from '@domkrat/core/knowledge/schemas';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { DOC_KIND_LABELS } from '../model/docLabels';
import { searchDocs } from '../model/docSearch';

interface DocSearch {
  docs: Doc[];
  /** True when there is no query and no doc of `kind`. */
  isEmpty: boolean;
  kind: DocKind;
  kindOptions: Option<DocKind>[];
  setKind: (kind: DocKind) => void;
  query: string;
  setQuery: (query: string) => void;
}

export function useDocSearch(): DocSearch {
  const allDocs = useRows('docs');
  const [kind, setKind] = useState<DocKind>('procedure');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matchingDocs = useMemo(() => searchDocs(allDocs, deferredQuery), [allDocs, deferredQuery]);

  const docs = matchingDocs.filter((doc) => doc.kind === kind);
  const isEmpty = docs.length === 0 && deferredQuery === '';
  const kindOptions = DOC_KINDS.map((value) => {
    const docCount = matchingDocs.filter((doc) => doc.kind === value).length;
    return { value, label: `${DOC_KIND_LABELS[value].listTitle} ${docCount}` };
  });

  return { docs, isEmpty, kind, kindOptions, setKind, query, setQuery };
}
