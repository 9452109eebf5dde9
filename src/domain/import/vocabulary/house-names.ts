import { wordList } from './word-table';

/** Only for telling a house from a name. A house is always stored as the person spelled it. */
export const isWellKnownHouse = wordList(`Acqua di Parma, Afnan, Ajmal, Al Haramain, Amouage,
  Armaf, Armani, Atelier Cologne, Azzaro, BDK, Bond No. 9, Boucheron, Burberry, Bvlgari, Bulgari,
  By Kilian, Byredo, Cacharel, Calvin Klein, Carolina Herrera, Caron, Cartier, Chanel, Chloé,
  Christian Dior, Clinique, Clive Christian, Comme des Garçons, Creed, Davidoff, Dior, Diptyque,
  Dolce & Gabbana, D&G, D.S. & Durga, Elie Saab, Elizabeth Arden, Escentric Molecules,
  Essential Parfums, Estée Lauder, Etat Libre d’Orange, Ex Nihilo, Floris, Frédéric Malle,
  Giorgio Armani, Givenchy, Glossier, Goldfield & Banks, Goutal, Gucci, Guerlain, Hermès,
  Histoires de Parfums, Hugo Boss, Imaginary Authors, Initio, Issey Miyake, Jean Paul Gaultier, JPG,
  Jil Sander, Jimmy Choo, Jo Malone, Jo Malone London, Joop, Juliette Has a Gun, Kayali, Kenzo,
  Kilian, Lacoste, Lalique, Lancôme, Lanvin, L’Artisan Parfumeur, Lattafa, Le Labo, Loewe,
  Louis Vuitton, Lush, Maison Francis Kurkdjian, MFK, Maison Margiela, Mancera, Marc Jacobs,
  Matière Première, Memo Paris, Montale, Montblanc, Moschino, Mugler, Thierry Mugler,
  Narciso Rodriguez, Nasomatto, Nautica, Nina Ricci, Nishane, Ormonde Jayne, Paco Rabanne, Rabanne,
  Parfums de Marly, PDM, Penhaligon’s, Phlur, Prada, Ralph Lauren, Rasasi, Rochas, Roja,
  Roja Parfums, Serge Lutens, Tauer, Tiziana Terenzi, Tom Ford, Valentino, Van Cleef & Arpels,
  Versace, Viktor & Rolf, Xerjoff, Yves Saint Laurent, YSL, Zara, Zoologist`);
