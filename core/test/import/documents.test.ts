import { describe, expect, test } from 'vitest';

import { parseList } from '../../src/import/parse-list';
import { textsOf } from './texts-of';

const KINDS: Record<string, [text: string, words: string][]> = {
  JSON: [
    ['["oak", "elm", "silver fir"]', 'oak|elm|silver fir'],
    ['[{"id":1,"meaning":"a tree","word":"oak"},{"id":2,"meaning":"a tree","word":"elm"}]', 'oak|elm'],
    ['[{"word":"Eiche","english":"oak"},{"word":"Ulme","english":"elm"}]', 'oak|elm'],
    ['[["oak","Eiche"],["elm","Ulme"]]', 'oak|elm'],
    ['{\n "oak": "a tree",\n "elm": ["a tree", "its wood"]\n}', 'oak|elm'],
    ['{"oak":{"meaning":"a tree"},"elm":{"meaning":"a tree"}}', 'oak|elm'],
    ['Here it is:\n```json\n{"topic":"Trees",\n"words":["oak",\n"elm"]}\n```', 'oak|elm'],
    ['[{"unit":"One","words":[{"term":"oak"}]},{"unit":"Two","words":[{"term":"elm"}]}]', 'oak|elm'],
    ['oak\n[1]\nelm', 'oak|elm'],
    ['oak\n["elm"]', 'oak'],
  ],
  'a paragraph for each word': [
    ['### 1. Oak (noun)\n**Meaning:** A tree.\n\n### 2. Elm\n\n**Meaning:** A tree.', 'Oak|Elm'],
    ['## oak\nA tree that bears acorns.\n## elm\nA tree that gives shade.', 'oak|elm'],
    ['Word: oak\nMeaning: a tree\n\nWord: elm\nMeaning: a tree', 'oak|elm'],
    ['oak\nnoun [ C ]\nUK  /əʊk/\nB2\na large hard tree:\n\nelm\nnoun [ C ]\na tall shade tree', 'oak|elm'],
    ['oak\na large hard tree\nThe oak fell down.\n\nelm\na tall shade tree', 'oak|elm'],
    ['oak (n)\nVí dụ: an oak\nelm (n)\nVí dụ: an elm\nash (n)\nVí dụ: an ash', 'oak|elm|ash'],
    ['oak noun\nb2\nfell verb\nc1\nwary adjective\nc1', 'oak|fell|wary'],
  ],
  'groups that are all words': [
    ['oak\nelm\n\nash\nsilver fir\n\nyew\nbirch', 'oak|elm|ash|silver fir|yew|birch'],
    ['## Verbs\nlook forward to\n\n## Idioms\nbreak the ice', 'look forward to|break the ice'],
    [
      'Verbs\nlook forward to\n\nIdioms\nbreak the ice\nhit the sack',
      'Verbs|look forward to|Idioms|break the ice|hit the sack',
    ],
    ['oak\n/əʊk/\nput up with\n/pʊt/\n\nelm\n/elm/\nget on with\n/ɡet/', 'oak|put up with|elm|get on with'],
    [
      'oak - a tree\nExample: an oak\nelm - a tree\n\nash - dust\nExample: hot ash\nfir - a tree',
      'oak|elm|ash|fir',
    ],
    [
      '- oak\n- put up with\n- get on with\n\n- elm\n- come up with',
      'oak|put up with|get on with|elm|come up with',
    ],
    [
      '## Trees\nThese grow in every park.\noak\nelm\n## Birds\nThese sing in every park.\nwren\nlark',
      'oak|elm|wren|lark',
    ],
    ['run: correr\nrun: dirigir\nrun: funcionar\nwalk: andar', 'run|walk'],
    ['word: palabra\nmeaning: significado\nexample: ejemplo', 'word|meaning|example'],
  ],
  messages: [
    ['[10/5, 7:14 PM] Teacher: oak\n[10/5, 7:16 PM] Teacher: elm = a tree', 'oak|elm'],
    ['[19:14, 05.10.2026] Teacher: oak\nelm', 'oak|elm'],
    ['18:04:12 From Teacher to Everyone:\n\toak', 'oak'],
    ['22/01/2026, 19:05 - Teacher: oak\nelm', 'oak|elm'],
    ['[선생님] [오후 6:32] oak 참나무\nelm 느릅나무', 'oak|elm'],
    ['Subject: Trees\n\nDear all,\n\noak\nelm\n\nKind regards,\nYour teacher', 'oak|elm'],
    ['Hello there,\nGood night,\nThank you,\nSorry', 'Hello there|Good night|Thank you|Sorry'],
    ['Name: ______\nDate: 12 May\n\nOak: a tree\nElm: a tree', 'Oak|Elm'],
    ['Name: nombre\nDate: fecha\nMonth: 1 of 12', 'Name|Date|Month'],
    ['The words for this week are: oak, elm, and ash.', 'oak|elm|ash'],
    ['The words for this week are: oak, elm, ash and fir.', 'oak|elm|ash|fir'],
    ['bread, milk, salt and pepper', 'bread|milk|salt and pepper'],
    ['🌳 Trees\nOak - a tree\nElm - a tree\nAsh - a tree', 'Oak|Elm|Ash'],
    ['🌳 Oak\n🦊 Fox - zorro\n🐌 Snail - caracol', 'Oak|Fox|Snail'],
    ['palavras de hoje: oak (carvalho), elm (olmeiro)', 'oak|elm'],
    ['in other words: that is, namely\nthus: so, therefore', 'in other words|thus'],
    [
      'Sure, here are some words to learn.\n\n1. oak\n2. elm\n3. ash\n\n**Tip:** Say each one aloud.',
      'oak|elm|ash',
    ],
    ['Oak, elm, ash, silver fir.\n\nyew', 'Oak|elm|ash|silver fir|yew'],
    ['**In the Park**\n- oak: a tree\n- elm: a tree\n- fir: a tree\n- **ash**', 'oak|elm|fir|ash'],
  ],
  exports: [
    ['Trees (Anon)\n- Your Highlight on page 2 | Added on 4 March\n\noak\n==========', 'oak'],
    ['Notebook Export\nTrees\nHighlight (yellow) - Page 4\noak\nHighlight (blue) - Page 5\nelm', 'oak|elm'],
    ['English,Spanish,oak,roble\nSpanish,English,olmo,elm', 'oak|elm'],
    ['id,word,lang,time\nen:oak,oak,en,1\nen:elm,elm,en,2', 'oak|elm'],
    ['Name,Meaning,Status\noak,a hard tree,New\nelm,a tall tree,Done', 'oak|elm'],
  ],
  'as typed on a phone': [
    ['oak-дуб\ncheck-in-регистрация', 'oak|check-in'],
    ['oak، elm ، ash', 'oak|elm|ash'],
    ['be proud of　～を誇る\novertime…残業', 'be proud of|overtime'],
    ['1️⃣ oak\n2️⃣ elm\n3/ash', 'oak|elm|ash'],
    ['fox 🦊 zorro', 'fox'],
    ['oak - roble, elm - olmo, negrillo, ash = fresno', 'oak|elm|ash'],
    ['fell - cut down, as in - he felled it', 'fell'],
    ['Слова урока: oak - дуб, elm - вяз, ash - ясень', 'oak|elm|ash'],
    ['oak\nfell - cut a tree down\nelm\nprune = cut a tree back', 'oak|fell|elm|prune'],
    ['take up (phr.v) bắt đầu\noak ⓝ 참나무\nget lost phr /ɡet lɒst/', 'take up|oak|get lost'],
    ['0:42 chip in\n1:02:58 drop by', 'chip in|drop by'],
    ['oak / elm / ash / fir', 'oak|elm|ash|fir'],
    ['etc, namely, and so on', 'etc|namely|and so on'],
    ['crowded kalabalık\npolite kibar\ninvite davet etmek', 'crowded|polite|invite'],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, lists) => {
  test.each(lists)('%j', (text, words) => {
    expect(textsOf(parseList(text), 'word')).toEqual(words.split('|'));
  });
});

test('a JSON record keeps its other texts as the note, and its line', () => {
  const text = '[\n{"word": "oak", "id": 1, "meaning": "a tree", "like": ["elm"]},\n{"word": "MP3"}\n]';
  expect(parseList(text).entries).toMatchObject([
    { kind: 'word', line: 2, text: 'oak', note: 'a tree · elm' },
    { kind: 'invalid', line: 3, text: 'MP3' },
  ]);
});

test('a closing remark is skipped, and is not the last word’s note', () => {
  const { entries } = parseList('oak - a tree\nelm - a tree\n\nWould you like a quiz on these?');
  expect(entries.slice(1)).toMatchObject([{ text: 'elm', note: 'a tree' }, { kind: 'skipped' }]);
});

test('groups that only look like definitions are asked about', () => {
  const text = 'oak\nput up with\n\nelm\nget on with\ncome up with';
  expect(parseList(text).question).not.toBeNull();
  expect(textsOf(parseList(text, 'all'), 'word')).toHaveLength(5);
});

test('a word with a picture after it is flagged, with a fix', () => {
  expect(parseList('oak 🌳').entries).toMatchObject([{ kind: 'invalid', fix: 'oak' }]);
});
