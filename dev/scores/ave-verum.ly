\version "2.24.0"
#(set-global-staff-size 19)
\include "common.ily"

\header {
  title = "Ave verum corpus"
  subtitle = \markup \medium "Motet, K. 618"
  composer = "W. A. Mozart"
}

soprano = {
  a'2^\markup \italic "sotto voce" d''4( fis') | a'( gis') g'2 | g'4( b') a'( g') | g'( fis') fis'2 |
  e'2. e'4 | fis' fis' g' g' | g'2( fis'4) fis' | e'1 |
  e'2. a'4 | a'( gis') gis'2 | e'4( gis'2) b'4 | b'( a') a' a' |
  d''1~( | d''4 cis'') b' a' | a'2( gis'4) gis' | a'1 | R1*3 |
  a'2. a'4 | a'( bes') bes'2 | bes'4( d'') c''( bes') | bes'( a') a'2 |
  g'2. g'4 | g'( bes') a' g' | g'2( f'8 e') f'4 | e'2 r |
  fis'2. fis'4 | fis'( e') d'( g') | g'2. g'4 | g'( fis') e' a' |
  a'1~( | a'4 g') a' b' | fis'2( e'4.) fis'8 | g'2 g' |
  d''1~( | d''2 es'' | e''4 b' cis'' d'' | cis'' b'8 a') d''4 g' | fis'2( e'4.) e'8 | d'1\fermata |
}
alto = {
  fis'2 fis' | e' e' | e' e' | e'4( d') d'2 | cis'2. cis'4 | d' d' e' e' | e'2( d'4) d' | cis'1 |
  e'2. e'4 | e'2 e' | e'2. gis'4 | gis'( a') a'2 | r2 r4 gis' | gis'( a') fis' fis' | e'2. e'4 | e'1 | R1*3 |
  e'2. e'4 | e'2 e' | g' e' | e'4( f') f'2 | f'2. f'4 | e'2 e'4 e' | e'2( d'8 cis') d'4 | cis'2 r |
  d'2. d'4 | d'( cis') b( e') | e'2. e'4 | e'( d') cis' fis' |
  fis'1~( | fis'4 g') fis' e' | d'2( cis'4.) cis'8 | d'2 r |
  r g' | f'1( | e'2. fis'4 | g'2) fis'4 e' | d'2( cis'4.) cis'8 | d'1\fermata |
}
tenor = {
  a2 a | b b | a a | a a | a2. a4 | a a a a | a2. a4 | a1 |
  cis'2. cis'4 | d'2 d' | d'2. d'4 | d'( cis') cis'2 | r2 r4 d' | e'2 d'4 cis' | b2. b4 | cis'1 | R1*3 |
  cis'2. cis'4 | cis'2 cis' | c' c' | c' c' | d'2. d'4 | cis'2 cis'4 cis' | d'2. b4 | cis'2 r |
  R1 | b2. b4 | b( a) g( cis') | cis'2. cis'4 | cis'( b) a d' | d'2 d'4 b | a2. a4 | b2 r |
  r bes | c'1( | b2 a~ | a) a4 b | a2. a4 | fis1\fermata |
}
bass = {
  d2 d | d d | cis cis | d d | a2. a4 | d d cis cis | d2. d4 | a,1 |
  a2. a4 | b2 b | e2. e4 | eis( fis) fis2 | r2 r4 b, | cis2 d4 d | e2. e4 | a,1 | R1*3 |
  a2. a4 | g2 g | e c | f f | b2. b4 | bes2 a4 a | bes( a gis) gis | a2 r |
  R1 | g2. g4 | g( fis) e( a) | a2. a4 | a( g) fis b | b2 a4 g | a2. a4 | g2 r |
  r bes | a1( | gis2 g4 fis | e2) fis4 g | a2. a4 | d1\fermata |
}

words = \lyricmode {
  A -- ve, a -- ve ve -- rum cor -- pus, na -- tum de Ma -- ri -- a vir -- gi -- ne,
  ve -- re pas -- sum, im -- mo -- la -- tum in cru -- ce pro ho -- mi -- ne.
  Cu -- jus la -- tus per -- fo -- ra -- tum un -- da flu -- xit et san -- gui -- ne,
  e -- sto no -- bis prae -- gu -- sta -- tum in mor -- tis ex -- a -- mi -- ne,
  in mor -- tis ex -- a -- mi -- ne.
}

voiceStaff =
#(define-music-function (name clefName music) (string? string? ly:music?)
   #{
     <<
       \new Staff \with { instrumentName = #name } \new Voice = #name {
         \clef #clefName \key d \major \time 2/2 \tempo "Adagio" R1*2 #music \bar "|."
       }
       \new Lyrics \lyricsto #name \words
     >>
   #})

\book {
  \bookOutputName "ave-verum-vocal-score"
  \paper { page-count = 3 system-count = 9 indent = 18\mm }
  \score {
    \new ChoirStaff <<
      \voiceStaff "Soprano" "treble" \soprano
      \voiceStaff "Alto" "treble" \alto
      \voiceStaff "Tenor" "treble_8" \tenor
      \voiceStaff "Bass" "bass" \bass
    >>
  }
}
