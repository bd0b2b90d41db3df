import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { redactChildNames } from './redactChildNames.ts';

/** `name` is `firstName|lastName|preferredName`. */
function createChild(name) {
  const [firstName, lastName = '', preferredName = null] = name.split('|');
  return { firstName, lastName, preferredName };
}

function redact(text, hiddenNames = ['Noah|Chen', 'Ava|Singh', 'James|Okafor'], visibleNames = ['Mia|Walker']) {
  return redactChildNames(text, {
    visibleChildren: visibleNames.map(createChild),
    hiddenChildren: hiddenNames.map(createChild),
  });
}

describe('spelling', () => {
  test.each([
    ['Noah|Chen', 'Noah'],
    ['Noah|Chen', 'noah'],
    ['Noah|Chen', 'NOAH'],
    ['Noah|Chen', 'Ｎｏａｈ'],
    ['Noah|Chen', 'No\u00adah'],
    ['Noah|Chen', 'No\u200bah'],
    ['Noah|Chen', 'Noah Chen'],
    ['Noah|Chen', 'noah  chen'],
    ['Noah|Chen', 'Noah\u00a0Chen'],
    ['Noah|Chen', 'NoahChen'],
    ['Noah|Chen', 'Chen Noah'],
    ['Noah|Chen', 'Noah C'],
    ['Noah|Chen', 'Noah C.'],
    ['Noah|Chen', 'noah c'],
    [' Noah | Chen ', 'Noah Chen'],
    ['Noah|Chen-Smith', 'Noah Chen Smith'],
    ['Noah|Chen-Smith', 'Noah Smith'],
    ['Noah|van der Berg', 'Noah van der Berg'],
    ['Noah|O’Brien', "Noah O'Brien"],
    ['Noah|O’Brien', 'Noah OBrien'],
    ['Alexander|Petrov|Sasha', 'Alexander'],
    ['Alexander|Petrov|Sasha', 'Sasha'],
    ['Alexander|Petrov|Sasha', 'Sasha Petrov'],
    ['Alexander|Petrov|Sasha', 'Sasha P.'],
    ['Zoë', 'Zoe'],
    ['Zoe', 'Zoë'],
    ['Zoë', 'Zoe\u0308'],
    ['Zoe\u0308', 'ZOË'],
    ['Māia', 'maia'],
    ['Đức|Nguyễn', 'Duc Nguyen'],
    ['Đức|Nguyễn', 'Nguyễn Đức'.normalize('NFD')],
    ['Søren', 'Soren'],
    ['Łucja', 'Lucja'],
    ['İpek', 'ipek'],
    ['Işıl', 'ISIL'],
    ['Νίκος', 'ΝΙΚΟΣ'],
    ["D'Arcy", 'D’Arcy'],
    ["D'Arcy", 'Darcy'],
    ['Darcy', 'D’Arcy'],
    ['Keʻala', "Ke'ala"],
    ['Keʻala', 'Keala'],
    ['Mary-Jane', 'Mary Jane'],
    ['Mary-Jane', 'maryjane'],
    ['Mary-Jane', 'Mary‑Jane'],
    ['Mary Jane', 'mary–jane'],
    ['Minjun', 'Min-jun'],
    ['Minjun', 'Min Jun'],
    ['A.J.', 'AJ'],
    ['محمد', 'مُحَمَّد'],
    ['आरव', 'आरव'],
    ['ਹਰਪ੍ਰੀਤ', 'ਹਰਪ੍ਰੀਤ'],
    ['அருண்', 'அருண்'],
  ])('hides %s when typed as %s', (name, typedName) => {
    expect(redact(`Mia and ${typedName} painted.`, [name])).toBe('Mia and a friend painted.');
  });

  test.each([
    ['Ava', 'The lava was available.'],
    ['Ann', 'Annual planning for Anna.'],
    ['Zoe', 'Zoë\u0301y waved.'],
    ['Isa', 'This is a bee.'],
    ['Shell', "She'll come."],
    ['Don', 'Don’t run.'],
    ['Kenzie', 'Dr McKenzie visited.'],
    ['Luca', 'Lucas visited.'],
    ['Ha', 'Has it rained?'],
    ['Noah|Chen', 'Mrs Chen visited.'],
    ['राम', 'रीमा'],
    ['(.*)|[a-z]+', 'Any text stays.'],
    ['||', 'Any text stays.'],
  ])('leaves text alone that only resembles %s: %s', (name, text) => {
    expect(redact(text, [name])).toBe(text);
  });

  test.each([
    ['see (Noah)', 'see (a friend)'],
    ['with Noah🎨', 'with a friend🎨'],
    ['with Noah❤️', 'with a friend❤️'],
    ['with Noah—again', 'with a friend—again'],
    ['IMG_noah_chen_2.pdf', 'IMG_a friend_2.pdf'],
    ['scan-Noah2027.pdf', 'scan-a friend2027.pdf'],
    ['NoahReport.pdf', 'A friendReport.pdf'],
  ])('finds the name beside punctuation, digits or emoji in %s', (text, expected) => {
    expect(redact(text)).toBe(expected);
  });

  test.each([
    ['明|李', '今天李明画画', '今天a friend画画'],
    ['李明', '今天李明画画', '今天a friend画画'],
    ['Noah', '今天Noah画画', '今天a friend画画'],
    ['민준|김', '오늘 김민준이 놀았다', '오늘 a friend이 놀았다'],
    ['민준', `오늘 ${'민준'.normalize('NFD')}이`, '오늘 a friend이'],
    ['さくら', '今日さくらちゃん', '今日a friendちゃん'],
    ['น้ำ', 'วันนี้น้ำเล่น', 'วันนี้a friendเล่น'],
  ])('matches %s as a substring in a script without spaces', (name, text, expected) => {
    expect(redact(text, [name])).toBe(expected);
  });
});

describe('initials', () => {
  test.each([
    ['Noah|Chen', 'Mia sat with Noah C.', 'Mia sat with a friend.'],
    ['Noah|Chen', 'Mia met Noah C. They ran.', 'Mia met a friend. They ran.'],
    ['Noah|Chen', 'Mia held Noah C.’s hand', 'Mia held a friend’s hand'],
    ['Noah|Chen', "Mia held Noah C's hand", "Mia held a friend's hand"],
    ['Noah|Adams', 'Mia gave Noah a ball', 'Mia gave a friend a ball'],
    ['Noah|Adams', 'Then Noah A ran', 'Then a friend ran'],
    ['Noah|Ito', 'I told Noah I would help', 'I told a friend I would help'],
    ['Noah|Ito', "I told Noah I'd help", "I told a friend I'd help"],
    ['Noah|Smith', "It is Noah's hat", "It is a friend's hat"],
    ['Noah|Tran', 'We gave Noah T-shirts', 'We gave a friend T-shirts'],
  ])('for %s, redacts %s', (name, text, expected) => {
    expect(redact(text, [name])).toBe(expected);
  });
});

describe('grammar', () => {
  test.each([
    ["Mia took Noah's hand", "Mia took a friend's hand"],
    ['Mia took Noah’s hand', 'Mia took a friend’s hand'],
    ['Mia took Noah Chen’s hand', 'Mia took a friend’s hand'],
    ['Mia took Noahs hand', "Mia took a friend's hand"],
    ["Mia took James' hand", "Mia took a friend's hand"],
    ['Mia took James’s hand', 'Mia took a friend’s hand'],
    ["Mia wrote 'to James' on it", "Mia wrote 'to a friend' on it"],
    ['It was Noah and Ava’s tower', 'It was friends’ tower'],
    ["It was Noah and James' tower", "It was friends' tower"],
  ])('keeps the possessive in %s', (text, expected) => {
    expect(redact(text)).toBe(expected);
  });

  test.each([
    ['Noah ran.', 'A friend ran.'],
    ['noah ran.', 'A friend ran.'],
    ['Mia ran. Noah hid! Ava looked? James won.', 'Mia ran. A friend hid! A friend looked? A friend won.'],
    ['Mia ran\nNoah hid', 'Mia ran\nA friend hid'],
    ['🎨 Noah painted', '🎨 A friend painted'],
    ['“Noah is here,” said Mia.', '“A friend is here,” said Mia.'],
    ['Mia said, "Noah is here."', 'Mia said, "A friend is here."'],
    ['"It flew." Noah ran.', '"It flew." A friend ran.'],
    ['“Look!” Noah said.', '“Look!” a friend said.'],
    ['“Look,” Noah said.', '“Look,” a friend said.'],
    ['Some helped, e.g. Noah.', 'Some helped, e.g. a friend.'],
    ['At 9.30 Noah arrived.', 'At 9.30 a friend arrived.'],
    ['Noah’s hat blew off.', 'A friend’s hat blew off.'],
  ])('capitalises only at the start of a sentence in %j', (text, expected) => {
    expect(redact(text)).toBe(expected);
  });

  test.each([
    ['Mia played with Noah and Ava.', 'Mia played with friends.'],
    ['Mia played with Noah, Ava and James.', 'Mia played with friends.'],
    ['Mia played with Noah, Ava, and James.', 'Mia played with friends.'],
    ['Mia played with Noah C. & Ava Singh.', 'Mia played with friends.'],
    ['Helpers: Noah, Ava', 'Helpers: friends'],
    ['Noah and Ava dug.', 'Friends dug.'],
    ['Mia, Noah and Ava dug.', 'Mia and friends dug.'],
    ['Mia and Noah and Ava dug.', 'Mia and friends dug.'],
    ['Noah, Ava and Mia dug.', 'Friends and Mia dug.'],
    ['Noah, Mia and Ava dug.', 'A friend, Mia and a friend dug.'],
    ['After Mia helped Noah, Ava laughed.', 'After Mia helped a friend, a friend laughed.'],
    ['Mia helped Noah, and Ava laughed.', 'Mia helped a friend, and a friend laughed.'],
    ['With Noah and Ava, James dug.', 'With friends, a friend dug.'],
    ['Noah and\nAva', 'A friend and\nA friend'],
  ])('handles the list in %j', (text, expected) => {
    expect(redact(text)).toBe(expected);
  });
});

describe('names that the family shares', () => {
  test.each([
    ['Mia painted.', 'Mia painted.'],
    ['Mia Walker and Mia Chen painted.', 'Mia Walker and a friend painted.'],
    ['Mia W. and Mia C. painted.', 'Mia W. and a friend painted.'],
    ['Mimi painted.', 'A friend painted.'],
  ])('with two children named Mia, redacts %s', (text, expected) => {
    expect(redact(text, ['Mia|Chen|Mimi'])).toBe(expected);
  });

  test('keeps a surname that the own child shares with a hidden child', () => {
    expect(redact('Mia Walker hugged Leo Walker.', ['Leo|Walker'])).toBe('Mia Walker hugged a friend.');
  });

  test('keeps the names of siblings', () => {
    expect(redact('Mia, Leo and Noah ran.', ['Noah'], ['Mia|Walker', 'Leo|Walker'])).toBe('Mia, Leo and a friend ran.');
  });

  test('keeps an own name that contains a hidden name', () => {
    expect(redact('Mary-Jane met Jane.', ['Jane'], ['Mary-Jane'])).toBe('Mary-Jane met a friend.');
  });

  test('hides a name that contains the own name', () => {
    expect(redact('Mia met Mia-rose.', ['Mia-Rose'])).toBe('Mia met a friend.');
  });

  test('tells an own surname from a hidden first name', () => {
    expect(redact('Mia James gave James Mia’s hat.', ['James'], ['Mia|James'])).toBe(
      'Mia James gave a friend Mia’s hat.',
    );
  });
});

describe('names that are common words', () => {
  test.each([
    ['Will|Turner', 'Mia will ask Will.', 'Mia will ask a friend.'],
    ['Will|Turner', 'Mia met will turner.', 'Mia met a friend.'],
    ['Will|Cook', 'We will cook with Will Cook.', 'We will cook with a friend.'],
    ['May', 'Mia may visit May.', 'Mia may visit a friend.'],
    ['Summer', 'In summer, SUMMER swims.', 'In summer, a friend swims.'],
    ['Rose', 'Roses grow by Rose’s seat.', 'Roses grow by a friend’s seat.'],
    ['Mỹ', 'Pass my hat to mỹ.', 'Pass my hat to a friend.'],
    ['William|Turner|Will', 'We will ask william.', 'We will ask a friend.'],
    ['Noah|Green', 'We gave Noah green paint.', 'We gave a friend green paint.'],
  ])('for %s, redacts %s', (name, text, expected) => {
    expect(redact(text, [name])).toBe(expected);
  });
});

describe('any text', () => {
  const separators = fc.constantFrom(' ', ', ', ' and ', '. ', '\n', '’s ', "' ", '-', '/', ' “', '🎨', '_', '中');
  const words = fc.constantFrom('Noah', 'noah chen', 'NOAH C.', 'Ava', 'Avá', 'James', 'Mia', 'ran', 'a', 'I');
  const texts = fc.array(fc.tuple(words, separators)).map((pairs) => pairs.flat().join(''));

  test('never keeps a hidden name', () => {
    fc.assert(fc.property(texts, (text) => !/noah|chen|av[aá]|james/i.test(redact(text))));
  });

  test('keeps every occurrence of the own name', () => {
    fc.assert(fc.property(texts, (text) => redact(text).split('Mia').length === text.split('Mia').length));
  });

  test('is unchanged when no child is hidden', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => redact(text, []) === text));
  });
});
