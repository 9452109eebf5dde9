const lines = (text: string) => text.trim().split(/\s*[\n|]\s*/);

/** The first rows of every sample collection: long names, accents and other scripts. */
export const KNOWN_SCENTS = lines(`
  Diptyque/Philosykos | Escentric Molecules/Molecule 01 | Hermès/Terre d’Hermès
  Frédéric Malle/Portrait of a Lady | Le Labo/Santal 33 | Chanel/Sycomore | Diptyque/Tam Dao
  Guerlain/Shalimar | Chanel/Coromandel | Guerlain/Mitsouko | Serge Lutens/Chergui
  Tauer/№ 02 L'Air du Désert Marocain | الحرمين/عود العنبر | 观夏/昆仑煮雪
  Новая Заря/Красная Москва | Lancôme/Trésor | Le Labo/Rose 31 | Diptyque/Do Son
  Officine Universelle Buly Parfumeur à Paris depuis 1803/Eau Triple Miel d’Angleterre et Fleurs d’Oranger de Berkane
  Chanel/N°5
`).map((line) => line.split('/') as [string, string]);

export const HOUSE_WORDS = [
  lines('Atelier | Maison | Parfums | Studio | Officina | Jardins | Essenze | Laboratoire | Casa'),
  lines(`
    Boréal | du Nord | Ambré | Solène | Øresund | Lumière | Verdant | Cendre | Marée | Alba | Étoile
    Sirocco | Nocturne | Cèdre | Orée | Salina | Brume | Kōdō | Levant | Tundra | Azur | Wisła`),
];

export const NAME_WORDS = [
  lines(`
    Ambre | Vétiver | Rose | Oud | Iris | Cuir | Néroli | Santal | Figue | Musc | Tabac | Encens
    Bergamote | Jasmin | Patchouli | Vanille | Thé | Cèdre | Tubéreuse | Poivre | Lavande | Myrrhe`),
  lines(`
    Noir | Blanc | Sauvage | de Nuit | d’Été | Impérial | Fumé | Doré | Absolu | d’Hiver | Céleste
    Intense | Marin | Secret | Royal | du Matin | Velours | Glacé | Ardent | Nomade | Solaire`),
];

export const TAGS = lines(
  'winter | summer | spring | autumn | office | evening | green | woody | fig | gourmand | vintage',
);

export const SENTENCES = lines(`
  Fig leaf first, then soft coconut and cedar. | Greener with the cedar underneath.
  Too sweet in the heat, lovely once the evening cooled. | Still on the scarf the next morning.
  Opens sharp and peppery, then settles close to the skin. | Two compliments at the café.
  Smokier than I remembered; one spray fewer next time. | Faded by lunch.
  The drydown is the best part: warm résine and a little iris. | Better in the rain.
`);
