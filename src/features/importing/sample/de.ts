import type { SampleText } from './build-sample';

export const de: SampleText = {
  title: 'Zehn stille Minuten',
  author: 'Reading Focus Timer',
  chapters: [
    [
      'Die erste Seite',
      'Die meisten Bücher werden nicht aufgegeben. Man legt sie kurz weg, weil etwas gesummt hat, und der Augenblick dauert einen Monat. Dieses kleine Buch handelt davon, wieder eines in die Hand zu nehmen.',
      'Zuerst das Einzige, was du wissen musst: Zum Umblättern tippst du an den rechten Rand, wischst oder drückst die rechte Pfeiltaste. Der linke Rand führt zurück.',
      'Deine Stelle musst du nie speichern. Sie wird bei jedem Umblättern notiert. Der Akku darf leer werden, der Zug darf ankommen, und dieser Satz wartet dort, wo du ihn verlassen hast.',
      'Die Zeile unten zählt Seiten wie ein gedrucktes Buch. Mach die Schrift so groß, wie du willst: Seite zwölf bleibt Seite zwölf, hier und auf jedem anderen Gerät.',
    ],
    [
      'Mach es dir bequem',
      'Tippe in die Mitte der Seite, und die Bedienelemente erscheinen. Tippe noch einmal, und sie lassen dich in Ruhe.',
      'Unter Darstellung gibt es Papier für den Tag, Sepia für die Lampe und Nacht für die Stunde, in der alle anderen schlafen. Dazu sechs Schriften und einen Regler für ihre Größe. Die richtige ist die, die du nicht mehr bemerkst.',
      'Seiten können sofort wechseln, gleiten oder sich unter deinem Finger wölben. Wenn du lieber scrollst, darfst du das. Und wenn deine Augen beim Abwasch sind, wird dir das Buch vorgelesen.',
      'Solltest du über das Inhaltsverzeichnis oder die Suche abschweifen, bringt dich ein kleiner Knopf zurück. Er ist der Finger zwischen den Seiten.',
    ],
    [
      'Ein Bleistift am Rand',
      'Manche Sätze wollen aufgehoben werden. Hier ist einer zum Üben: Nur in einem Buch ist man zugleich allein und in guter Gesellschaft.',
      'Halte ein Wort gedrückt und ziehe die Auswahl weiter, oder fahre mit der Maus darüber. Wähle eine Farbe und schreib eine Notiz dazu, wenn du etwas zu erwidern hast.',
      'Alles, was du anstreichst, sammelt sich unter Markierungen. Dort kannst du es durchsuchen oder als Datei mitnehmen. Den sechs Farben darfst du eigene Namen geben, etwa Idee, Schön oder Wohl kaum.',
    ],
    [
      'Zehn stille Minuten',
      'Eine Stunde zum Lesen ist schwer zu finden. Zehn Minuten liegen überall herum.',
      'Tippe in die Mitte der Seite und wähle Fokus. Such dir eine Dauer aus, und die App sagt dir, wie weit du damit kommst. Dann zählt sie leise in der Ecke herunter und meldet sich am Ende, ohne dir die Seite wegzunehmen.',
      'Die Statistik führt ehrlich Buch. Eine Seite zählt, wenn du sie gelesen hast, und nicht, wenn du an ihr vorbeigeblättert bist. Eine Seite am Tag hält die Serie am Leben.',
      'Mehr gibt es nicht zu lernen. Bring ein eigenes Buch mit oder wähle einen Klassiker. Aber blättere erst noch diese letzte Seite um, für das Vergnügen, etwas beendet zu haben.',
    ],
  ],
};
