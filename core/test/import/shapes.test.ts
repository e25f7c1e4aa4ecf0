import { describe, expect, test } from 'vitest';

import { parseList } from '../../src/import/parse-list';
import { textsOf } from './texts-of';

const KINDS: Record<string, [text: string, words: string][]> = {
  'runs of words': [
    ['oak,elm,ash\nfir,yew,birch', 'oak|elm|ash|fir|yew|birch'],
    ['oak; elm; ash\nfir; yew; birch', 'oak|elm|ash|fir|yew|birch'],
    ['oak；elm；ash\nfir', 'oak|elm|ash|fir'],
    ['oak,\nelm,\nash', 'oak|elm|ash'],
    ['"oak", "elm", "ash"', 'oak|elm|ash'],
    ['"oak","elm","ash"', 'oak|elm|ash'],
    ['oak\telm\tash', 'oak|elm|ash'],
    ['oak | elm | ash', 'oak|elm|ash'],
    ['oak, MP3, elm\nash, fir', 'oak|elm|ash|fir'],
    ['oak (tree), elm (n), ash', 'oak|elm|ash'],
    ['1. oak 2. elm 3. silver birch', 'oak|elm|silver birch'],
    ['oak 橡树，elm 榆树，ash 白蜡树', 'oak|elm|ash'],
    [
      'give up, get on well with, see\nrun, look forward to\nhop',
      'give up|get on well with|see|run|look forward to|hop',
    ],
    ['word, meaning, oak, elm\nash, fir', 'word|meaning|oak|elm|ash|fir'],
    ['oak    elm    ash\nfir    yew    birch', 'oak|elm|ash|fir|yew|birch'],
  ],
  'numbers and bullets': [
    ['a) oak\nb) elm\n① ash\n（4）fir\n５．yew\n#6 birch\n[7] larch', 'oak|elm|ash|fir|yew|birch|larch'],
    ['a. oak\nb. elm\nc. ash', 'oak|elm|ash'],
    ['i. oak\nii. elm\niii. ash', 'oak|elm|ash'],
    ['1.\toak\n2.\telm\n3. ash', 'oak|elm|ash'],
    ['•\toak\n•\telm', 'oak|elm'],
    ['☐ oak\n✅ elm\n→ ash\n-fir\n> yew\n▪birch', 'oak|elm|ash|fir|yew|birch'],
    ['1,oak\n2,elm\n3,ash', 'oak|elm|ash'],
    ['1. oak     3. ash\n2. elm     4. fir', 'oak|ash|elm|fir'],
  ],
  tables: [
    ['My trees,,\n,,\nNo.,Word,Meaning\n1,oak,橡树\n2,elm,榆树', 'oak|elm'],
    ['Deutsch;Englisch\nEiche;oak\nUlme;elm', 'oak|elm'],
    ['English,Suomi\noak,tammi\nelm,jalava', 'oak|elm'],
    ['Definition\tTerm\na hard tree\toak\na tall tree\telm', 'oak|elm'],
    ['Word\nMeaning', 'Word|Meaning'],
    ['橡树\toak\n榆树\telm', 'oak|elm'],
    ['oak\t橡树\telm\t榆树\nash\t白蜡\tfir\t冷杉', 'oak|elm|ash|fir'],
    ['English,Spanish,oak,roble\nEnglish,Spanish,elm,olmo\nEnglish,Spanish,ash,fresno', 'oak|elm|ash'],
    ['oak,a tree with acorns\nelm,a tall shade tree\nash,grey powder', 'oak|elm|ash'],
    ['oak,noun\nfell,verb', 'oak|fell'],
    ['oak,"a tree\nwith acorns"\nelm,"a tree,\n\ntall"\nash,dust', 'oak|elm|ash'],
    ['oak\t"a tree\nday 1\nwith acorns"\nelm\ta tree', 'oak|elm'],
    ['sep=;\noak;Eiche\nelm;Ulme', 'oak|elm'],
    ['oak;Eiche\nelm;Ulme;Rüster\nash;Esche\nfir;Tanne', 'oak|elm|ash|fir'],
    ['#separator:Comma\n#html:false\noak,tree\nelm,tree', 'oak|elm'],
    ['Word | Meaning\n--- | ---\noak | a tree\nelm | a tree', 'oak|elm'],
    [
      '# Trees\n| Tree | Use |\n|:-|:-|\n| **oak** | casks |\n\n## More\n| Shrub | Use |\n|--|--|\n| box | hedges |',
      'oak|box',
    ],
    ['term\ta word for something\nword\ta unit of language', 'term|word'],
    ['word\t单词\nterm\t术语', 'word|term'],
    ['word\tmeaning\nday\t24 hours\nunit\t1 of a kind', 'day|unit'],
    ['Word        Meaning\noak         a hard tree\nsilver fir  a conifer', 'oak|silver fir'],
    ['noun\toak\tB1\nverb\tfell\tB2\nnoun\telm\tC1', 'oak|fell|elm'],
    ['Unit 1\toak\t橡树\nUnit 1\telm\t榆树\nUnit 2\tash\t白蜡', 'oak|elm|ash'],
    ['Unit 1,oak,橡树\nUnit 1,elm,榆树\nUnit 2,ash,白蜡', 'oak|elm|ash'],
    ['oak<br>/əʊk/\ta tree\n<div>elm</div>\ta tree\nwasp&#x27;s nest\ta home', "oak|elm|wasp's nest"],
    ['Word,Stem,Usage\nfelled,fell,He felled it.\nelms,elm,Two elms stood there.', 'felled|elms'],
  ],
  'glosses on the line': [
    ['abate v. to lessen\nmodern art n. new art\nsolo adj., adv. alone', 'abate|modern art|solo'],
    ['abate verb to lessen\noak noun a tree\nwary adjective careful', 'abate|oak|wary'],
    ['abate v. B2\noak n. C1\nwary adj. C1', 'abate|oak|wary'],
    ['the 5000\nof 300\noak 12', 'the|of|oak'],
    ['bear 1 [beə] n. 熊\nbear2 [beə] v. 忍受\noak [əʊk] n. 橡树', 'bear|oak'],
    ['T-shirt T恤\nvitamin C 维生素C\noak橡树', 'T-shirt|vitamin C|oak'],
    ['oak дуб\nelm 느릅나무\nash トネリコ\nfir تنوب\nyew ต้นยู\nbirch σημύδα', 'oak|elm|ash|fir|yew|birch'],
    ['oak → roble\nelm -> olmo\nash => fresno\nfir ...... abeto', 'oak|elm|ash|fir'],
    ['oak/əʊk/橡树\nelm /elm/ 榆树\nash【名】灰', 'oak|elm|ash'],
    ['bank (river)\nwary (adj) - careful, slow to trust\nfell(v): cut down', 'bank|wary|fell'],
    ['**oak** a hard tree\n**elm:** a tall tree\n__ash__ - dust\n[[fir]]', 'oak|elm|ash|fir'],
    ['noon: at 12:00, midday\nlink: see https://example.org\nday: 24 hours', 'noon|link|day'],
    ['Oak: a tree\nDay - 24 hours\nPart: a piece', 'Oak|Day|Part'],
    ['oak:\nelm: a tree\nash: dust', 'oak|elm|ash'],
  ],
  'glosses below': [
    ['oak\n橡树\nelm\n榆树', 'oak|elm'],
    ['oak\n/əʊk/\n(n) a hard tree\n\nelm\n/elm/\n(n) a tall tree', 'oak|elm'],
    ['oak\nnoun\nA tree that bears acorns.\n\nfell\nverb\nTo cut a tree down.', 'oak|fell'],
    ['oak - a tree\n  The oak fell down.\nelm - a tree\n  e.g. an old elm', 'oak|elm'],
    ['oak\nDefinition: a tree\nExample: an old oak\nelm\nDefinition: a tree', 'oak|elm'],
    ['oak\n1. n. 橡树\n2. n. 橡木\nelm\n1. n. 榆树', 'oak|elm'],
    ['- oak\n  - a hard tree with acorns\n- elm\n  - a tall tree', 'oak|elm'],
  ],
  headings: [
    [
      'IELTS Vocabulary\nPart One\noak\nTrees:\nelm\n--- Week 2 ---\nash\n第三单元\nfir\n- 3 -',
      'oak|elm|ash|fir',
    ],
    ['Unit 1 Trees\noak\nChapter IV\nelm\nList 02\nash\nPage 2 of 9', 'oak|elm|ash'],
    ['A\na\nash\nE\nelm\nI\nI\nivy\nO\noak', 'a|ash|elm|I|ivy|oak'],
    [
      'day off\nunit cost\npart time\nlevel crossing\nset up\npage',
      'day off|unit cost|part time|level crossing|set up|page',
    ],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, lists) => {
  test.each(lists)('%j', (text, words) => {
    expect(textsOf(parseList(text), 'word')).toEqual(words.split('|'));
  });
});
