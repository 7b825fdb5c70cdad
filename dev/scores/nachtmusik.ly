\version "2.24.0"
#(set-global-staff-size 21)
\include "common.ily"

\header {
  title = "Eine kleine Nachtmusik"
  subtitle = \markup \medium "Serenade in G major, K. 525"
  composer = "W. A. Mozart"
}

% The exposition of the Allegro, and the first strain of the Menuetto.
movements =
#(define-music-function (allegro menuetto) (ly:music? ly:music?)
   #{
     \key g \major \time 4/4 \tempo "Allegro" \repeat volta 2 { #allegro }
     \nextMovement \time 3/4 \tempo "Menuetto. Allegretto" \partial 4 #menuetto \bar "|."
   #})

opening = {
  r8 d'' g''4 r8 d'' | g'' d'' g'' b'' d'''4 r |
  c'''4 r8 a'' c'''4 r8 a'' | c''' a'' fis'' a'' d''4 r |
}
codetta = {
  d''8 a'( b' cis'') d''-. d''-. e''\trill d''16 e'' |
  fis''8 cis''( d'' e'') fis''-. fis''-. g''\trill fis''16 g'' |
  a''8-. a''-. ais''\trill gis''16 ais'' b''4 r |
}

violinOne = \movements {
  <d' b' g''>4\f \opening
  <d' b' g''>8 r g''4. b''8( a'' g'') | g''(\trill fis'') fis''4. a''8( c''' fis'') |
  a''( g'') g''4. b''8( a'' g'') | g''(\trill fis'') fis''4. a''8( c''' fis'') |
  g''-. g''-. g''16( fis'' e'' fis'') g''8-. g''-. b''16( a'' g'' a'') |
  b''8-. b''-. d'''16( c''' b'' c''') d'''4 r |
  d''2(\p e'') | \grace d''8 c''4 c'' \grace c''8 b'4 b' |
  \grace b'8 a'4 a' g'8( fis') e'-. fis'-. | g' r a' r b' r r4 |
  d''2( e'') | d''8( c'') c''-. c''-. c''( b') b'-. b'-. | b'( a') a'-. a'-. g'( fis' e' fis') |
  g'2\sf~ g'8\p \tuplet 3/2 { g'16( fis' g') } a'8( fis') |
  b'2\sf~ b'8\p \tuplet 3/2 { b'16( a' b') } c''8( a') |
  d''2:16\< e''4:16 fis'':16 | g'':16 a'':16 b'':16 cis''':16 |
  d'''4.\f a''8 cis'''8.( a''16) cis'''8.( a''16) | d'''4. a''8 cis'''8.( a''16) cis'''8.( a''16) |
  d'''8 d'''4 d''' d''' d'''8~ | d''' d'''4 d''' d''' d'''8 |
  cis''' a'' d''' a'' cis''' a'' d''' a'' | cis''' a' a' a' a'4 r |
  a''4.(\p \tuplet 3/2 { g''16 fis'' e'' } d''8) r b'' r | g'' r e'' r a'' r r4 |
  fis''4.( \tuplet 3/2 { e''16 d'' cis'' } b'8) r g'' r | fis''2( e''4) r |
  r8 a''-. a''-. a''-. a''-. a''-. a''-. a''-. | a'' a'' a'' a'' a'' a'' b'' cis''' |
  cis'''( d''') r b'' b''( a'') r cis'' |
  \repeat unfold 2 {
    d''4 r8 a''\p d'''( cis''' b'' a'') | b''(\trill a'') r a'' a''-. a''-. a''-. a''-. |
    b''(\trill a'') r a'' d'''( cis''' b'' a'') | b''(\trill a'') r a'' a''-. a''-. a''-. a''-. |
    b''(\trill a'') r4 b''4.(\f \tuplet 3/2 { a''16 g'' fis'' } |
    g''4) r a''4.( \tuplet 3/2 { g''16 fis'' e'' } |
    fis''4) r b''8( cis'''16 d''') cis'''8-. b''-. | b''( a'') fis''-. a''-. a''( g'') fis''-. e''-. |
  }
  \codetta b'4.(\p e''8) d''( cis'' b' a') | d'' r fis'' r d'' r r4 |
} {
  d''4\f | g'' a'' b'' | c'''2 a''4 | b'' g'' a'' | g''8( fis'') e''( d'') e''( fis'') |
  g''4 a''8( g'') fis''( g'') | e''4\trill c'''8( a'') g''( fis'') | g''4 b''8( a'') g''( fis'') | g''4 r
}

violinTwo = \movements {
  <d' b' g''>4\f \opening
  <d' b'>2:16 q:16 | <d' c''>:16 q:16 | <d' b'>:16 q:16 | <d' c''>:16 q:16 |
  b'8-. b'-. c''-. c''-. d''-. d''-. fis''-. fis''-. | g''-. g''-. a''-. a''-. b''4 r |
  b'2(\p c'') | \grace b'8 a'4 a' \grace a'8 g'4 g' | e' e' c' a | d'8 r fis' r g' r r4 |
  b'2( c'') | b'8( a') a'-. a'-. a'( g') g'-. g'-. | e'-. e'-. e'-. e'-. c'4( a8 c') |
  b2:16\sf b4:16\p c':16 | d'2:16\sf g'4:16\p a':16 |
  b'2:16\< c'':16 | b'4:16 d'':16 g'':16 e'':16 |
  fis''2:16\f g'':16 | fis'':16 g'':16 |
  fis''8 fis''16( g'') a''( g'') fis''( e'') d''8 d''16( e'') fis''( e'') d''( cis'') |
  b'8 e''16( fis'') g''( fis'') e''( d'') b'8 gis''16( a'') b''( a'') gis''( e'') |
  e''8 e'' fis'' fis'' e'' e'' fis'' fis'' | e'' a' a' a' a'4 r |
  fis'4\p r r8 fis'( g' a') | b' r g' r e' r r4 | d'4 r r8 d'( e' g') | d''2( cis''4) r |
  a'4.( \tuplet 3/2 { g'16 fis' e' } d'8) r b' r | g' r e' r a' r r4 | r8 fis' g' r r fis' e' r |
  \repeat unfold 2 {
    fis'8\p fis' fis' fis' fis' fis' fis' fis' | g' g' g' g' g' g' g' g' |
    fis' fis' fis' fis' fis' fis' fis' fis' | g' g' g' g' g' g' g' g' |
    fis'4 r b'4.(\f \tuplet 3/2 { a'16 g' fis' } | g'4) r a'4.( \tuplet 3/2 { g'16 fis' e' } |
    fis'4) r b'8( cis''16 d'') cis''8-. b'-. | b'( a') fis'-. a'-. a'( g') fis'-. e'-. |
  }
  \codetta g'2\p g'4( e') | fis'8 r a' r fis' r r4 |
} {
  d'4\f | b' d'' g'' | e''2 fis''4 | g'' b' c'' | b'8( a') g'( fis') g'( a') |
  b'4 c''8( b') a'( b') | c''4 e''8( c'') b'( a') | b'4 d''8( c'') b'( a') | b'4 r
}

viola = \movements {
  \clef alto g'4\f \transpose c' c \opening
  g'2:16 g':16 | a':16 a':16 | g':16 g':16 | a':16 a':16 |
  g'8-. g'-. a'-. a'-. g'-. g'-. d'-. d'-. | d'-. d'-. fis'-. fis'-. g'4 r |
  g'1\p | fis'4 fis' e' e' | c' c' a d' | b8 r d' r d' r r4 |
  g'1 | fis'4 fis' e' e' | c' c' a2 |
  g2:16\sf g4:16\p a:16 | b2:16\sf d'4:16\p fis':16 | g'2:16\< g'4:16 a':16 | g':16 fis':16 g'2:16 |
  a'2:16\f e':16 | a':16 e':16 | a'8 a' a' a' fis' fis' fis' fis' | g' g' g' g' e' e' e' e' |
  a' a' a' a' a' a' a' a' | a' a a a a4 r |
  d'4\p r r8 d'( e' fis') | e' r d' r cis' r r4 | a4( ais b8) r b r | a8 a a a a( g' fis' e') |
  d'4 r r8 d'( e' fis') | e' r d' r cis' r r4 | r8 d' d' r r d' cis' r |
  \repeat unfold 2 {
    a8\p a a a a a a a | cis' cis' cis' cis' cis' cis' cis' cis' |
    d' d' d' d' d' d' d' d' | cis' cis' cis' cis' cis' cis' cis' cis' |
    d' fis'\f g' e' dis' b cis' dis' | e' g' fis' d' cis' a b cis' |
    d' d' e' fis' g' g' g' g' | fis' fis' d' fis' cis' cis' cis' cis' |
  }
  \transpose c' c \codetta e'2\p e'4( cis') | a8 r d' r a r r4 |
} {
  r4 | d'\f d' d' | c'2 d'4 | d' e' e' | d'2 r4 | d' d' d' | g' a' d' | d' d' c' | b r
}

bass = \movements {
  \clef bass g4\f \transpose c'' c \opening
  \repeat unfold 4 { g8 g g g g g g g | } g g a a b b fis fis | g g d d g4 r |
  R1 | d2(\p e) | c4 c d d | b,8 r d r g r r4 | R1 | d2( e) | c4 c d d |
  g,8\sf g, g, g, g,\p g, g, g, | g,\sf g, g, g, g,\p g, g, g, |
  g\< g g g g g g g | g g fis fis g g e e |
  d\f d d d d d d d | d d d d d d d d | d e fis e d e fis d | g a b a g a b gis |
  a a a a a a a a | a a, a, a, a,4 r |
  r2 r8 d(\p cis dis) | e r g r a r cis r | d r fis r g r e r | a4 r r8 g( fis e) |
  fis4 r r8 d( cis dis) | e r g r a r ais r | b r g r a r a, r |
  \repeat unfold 2 {
    d4\p r r2 | e4 r a, r | d r r2 | e4 r a, r |
    d8 fis\f g e dis b, cis dis | e g fis d cis a, b, cis | d d e fis g g g g | a a a a a, a, a, a, |
  }
  \transpose c'' c \codetta g8\p g g g a a a a | d r d r d r r4 |
} {
  r4 | g\f fis g | a2 d4 | g e c | d2 c4 | b, b, b, | c a, d | g d d | g, r
}

\paper { system-count = 17 }

\printPart "nachtmusik-violin-1" "Violin I" \violinOne
\printPart "nachtmusik-violin-2" "Violin II" \violinTwo
\printPart "nachtmusik-viola" "Viola" \viola
\printPart "nachtmusik-cello-and-bass" "Cello and Double bass" \bass

\book {
  \bookOutputName "nachtmusik-full-score"
  \paper { page-count = 5 system-count = 15 indent = 16\mm }
  \score {
    \new StaffGroup <<
      \new Staff \with { instrumentName = "Violin I" } \violinOne
      \new Staff \with { instrumentName = "Violin II" } \violinTwo
      \new Staff \with { instrumentName = "Viola" } \viola
      \new Staff \with { instrumentName = "Bassi" } \bass
    >>
    \layout { #(layout-set-staff-size 16) }
  }
}
