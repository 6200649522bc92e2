import type { StringTable } from './translate';

export const de: StringTable = {
  'tab.solve': 'Lösen',
  'tab.saved': 'Gespeichert',
  'tab.examples': 'Beispiele',
  'tab.settings': 'Einstellungen',
  'common.cancel': 'Abbrechen',
  'common.back': 'Zurück',

  'method.auto': 'Automatisch',
  'method.euler': 'Euler',
  'method.heun': 'Heun',
  'method.midpoint': 'Mittelpunkt',
  'method.rk4': 'RK4',
  'method.abm4': 'ABM4',
  'method.dopri54': 'Dormand–Prince',
  'method.implicitEuler': 'Impliziter Euler',
  'method.trapezoid': 'Trapezregel',
  'methodNote.auto': 'Wählt Verfahren und Schritte selbst und prüft das Ergebnis auf fünf Stellen.',
  'methodNote.euler': 'Explizites Euler-Verfahren. Ordnung 1, feste Schrittweite.',
  'methodNote.heun': 'Prädiktor-Korrektor nach Heun. Ordnung 2, feste Schrittweite.',
  'methodNote.midpoint': 'Explizite Mittelpunktsregel. Ordnung 2, feste Schrittweite.',
  'methodNote.rk4': 'Klassisches Runge-Kutta-Verfahren. Ordnung 4, feste Schrittweite.',
  'methodNote.abm4': 'Adams–Bashforth–Moulton. Ordnung 4, feste Schrittweite.',
  'methodNote.dopri54': 'Ordnung 5(4). Steuert die Schrittweite selbst, um den Fehler zu begrenzen.',
  'methodNote.implicitEuler': 'Ordnung 1, feste Schrittweite. Stabil bei steifen Problemen.',
  'methodNote.trapezoid':
    'Implizite Trapezregel. Ordnung 2, feste Schrittweite. Stabil bei steifen Problemen.',

  'editor.untitled': 'Neue Aufgabe',
  'editor.new': 'Neu',
  'editor.equations': 'Gleichungen',
  'editor.equationsPlaceholder': "y'' + ky = cos 2t\nk = 9\ny(0) = 1",
  'editor.equationsHint':
    "Tippen Sie wie im Buch: y' = x - 2y, dN/dt = rN, ein System, Konstanten, Anfangswerte.",
  'editor.x0': '{letter} von',
  'editor.xEnd': '{letter} bis',
  'editor.to': 'bis',
  'editor.stated': 'Hinterlegte Werte sind in den Gleichungen festgelegt.',
  'editor.step': 'Schrittweite h',
  'editor.firstStep': 'Startschritt h',
  'editor.method': 'Verfahren',
  'editor.rtol': 'rtol',
  'editor.atol': 'atol',
  'editor.hMin': 'h min',
  'editor.exact': 'Exakte Lösung (optional)',
  'editor.exactHint':
    'Ein Ausdruck in {letter} pro Gleichung, in deren Reihenfolge. Ableitungen dürfen fehlen.',
  'editor.readAs': 'Gelesen als {text}',
  'editor.define': '{definition} hinzufügen',
  'editor.atLine': 'Zeile {line}, Spalte {column}: {message}',
  'editor.atColumn': '{field}, Spalte {column}: {message}',
  'editor.solve': 'Lösen',
  'editor.solving': 'Berechnung… {percent} %',
  'editor.line': 'Zeile {line}',
  'editor.obstacle': '{place}: {message}',
  'editor.discardTitle': 'Änderungen verwerfen?',
  'editor.discardMessage': 'Die Aufgabe im Editor enthält ungespeicherte Änderungen.',
  'editor.discard': 'Verwerfen',
  'keys.title': 'Mathe-Tasten',
  'keys.more': 'Funktionen, griechische Buchstaben und Namen',
  'keys.digits': 'Ziffern und Zeichen',

  'helper.open': 'Assistent für höhere Ordnung',
  'helper.order': 'Ordnung',
  'helper.rightSide': '{derivative} = …',
  'helper.hint': "Die rechte Seite, in x oder t, y, y', y'' usw. y^(k) ist die k-te Ableitung.",
  'helper.bracketed':
    'y^({order}) gilt als Ableitung der Ordnung {order}. Schreiben Sie y^{order} für eine Potenz.',
  'helper.apply': 'Übernehmen',
  'helper.replaceTitle': 'Gleichungen ersetzen?',
  'helper.replace': 'Ersetzen',

  'save.save': 'Speichern',
  'save.dialogTitle': 'Aufgabe speichern',
  'save.title': 'Titel',
  'save.titleRule': 'Verwenden Sie 1 bis {limit} Zeichen.',
  'save.update': 'Aktualisieren',
  'save.asNew': 'Als neu speichern',
  'save.done': '„{title}“ gespeichert',
  'storage.failed':
    'Speichern fehlgeschlagen, die gespeicherten Daten sind unverändert. Versuchen Sie es erneut.',
  'storage.deleteFailed': 'Löschen fehlgeschlagen, die Aufgabe ist noch da. Versuchen Sie es erneut.',
  'storage.restoreFailed': 'Wiederherstellen fehlgeschlagen. Tippen Sie erneut auf „Rückgängig“.',
  'storage.full':
    'Gespeicherte Aufgaben dürfen höchstens 1,5 MB belegen. Löschen Sie einige und speichern Sie erneut.',
  'storage.draftFailed':
    'Die Eingaben konnten nicht gesichert werden. Sie gehen verloren, wenn die App geschlossen wird.',

  'saved.empty': 'Speichern Sie eine Aufgabe im Tab „Lösen“',
  'saved.hint': 'Zum Löschen nach links wischen. Zum Umbenennen oder Duplizieren gedrückt halten.',
  'saved.rename': 'Umbenennen',
  'saved.duplicate': 'Duplizieren',
  'saved.copyTitle': '{title} (Kopie)',
  'saved.laterCopyTitle': '{title} (Kopie {number})',
  'saved.delete': 'Löschen',
  'saved.deleted': '„{title}“ gelöscht',
  'saved.deletedSeveral': '{count} Aufgaben gelöscht',
  'saved.undo': 'Rückgängig',

  'settings.language': 'Sprache',
  'settings.system': 'Systemsprache',
  'settings.csv': 'Dezimal- und Feldtrennzeichen für CSV',
  'settings.csvDot': '0.5 , 1.5',
  'settings.csvComma': '0,5 ; 1,5',
  'settings.digits': 'Signifikante Stellen in der Tabelle',
  'settings.maxPoints': 'Höchstzahl der Ausgabepunkte',
  'settings.maxPointsRule': 'Geben Sie eine ganze Zahl von {min} bis {max} ein.',
  'settings.maxPointsRefused':
    'Die Grenze bleibt bei {kept}. Geben Sie eine ganze Zahl von {min} bis {max} ein.',
  'settings.about': 'Über die App',
  'settings.version': 'Ode Numerical Solver {version}',
  'settings.aboutText':
    'Löst Anfangswertprobleme mit bis zu neun gewöhnlichen Differentialgleichungen. Die App arbeitet offline, sammelt keine Daten und gibt keine weiter.',

  'results.ready': 'Die Ergebnisse liegen vor.',
  'results.show': 'Anzeigen',
  'results.graph': 'Graph',
  'results.phase': 'Phase',
  'results.table': 'Tabelle',
  'results.export': 'CSV exportieren',
  'results.exportFailed': 'Die Datei konnte nicht geschrieben oder geteilt werden. Versuchen Sie es erneut.',
  'results.fileTitle': 'Lösung',
  'results.step': 'h = {h}',
  'results.tolerances': 'rtol {rtol}, atol {atol}',
  'results.steps': 'Schritte: {steps}',
  'results.rejected': 'Schritte: {steps}, verworfen: {rejected}',
  'results.maxError': 'Max. Fehler',
  'results.endError': 'Endfehler',
  'results.lastError': 'Fehler im letzten Punkt',
  'results.leftOut': 'Ausgelassene Punkte, in denen die exakte Lösung nicht endlich ist: {count}',
  'results.unchecked':
    'Ein Verfahren mit fester Schrittweite prüft seine Genauigkeit nicht. Halbieren Sie h und vergleichen Sie.',
  'results.previous': 'Vorher: {settings}',
  'results.previousErrors': 'max. Fehler {max}, Endfehler {end}',
  'results.previousStopped': 'gestoppt bei {letter} = {x}',

  'status.done': '{letter} = {x} erreicht',
  'status.cancelled': 'Abgebrochen bei {letter} = {x}',
  'status.divergence': 'Divergenz nach {letter} = {x}',
  'status.stepTooSmall': 'Schrittweite zu klein bei {letter} = {x}',
  'status.newtonFailed': 'Newton-Iteration nach {letter} = {x} gescheitert',
  'status.maxPoints': 'Höchstzahl der Punkte bei {letter} = {x} erreicht',
  'advice.cancelled': 'Die bisher berechneten Punkte werden angezeigt.',
  'advice.overflow':
    'Überlauf bei {name}. Die Lösung explodiert oder das Verfahren ist instabil: Versuchen Sie ein kleineres h, ein implizites Verfahren oder ein früheres Ende.',
  'advice.undefined':
    "{name}' ist nicht mehr definiert, wie bei 1/0, ln(0) oder sqrt(-1). Prüfen Sie die Gleichung und die Anfangswerte oder versuchen Sie ein kleineres h.",
  'advice.stepTooSmall':
    'Die Toleranzen verlangen eine Schrittweite unter h min oder unter der Genauigkeit von {letter}. Die Lösung explodiert hier möglicherweise. Verringern Sie h min oder wählen Sie ein früheres Ende.',
  'advice.newtonFailed':
    'Für den impliziten Schritt wurde keine Lösung gefunden. Versuchen Sie ein kleineres h und prüfen Sie, ob die Gleichungen hier definiert sind.',
  'advice.maxPoints':
    'Alle {limit} Schritte sind verbraucht. Lockern Sie die Toleranzen, erhöhen Sie die Höchstzahl in den Einstellungen oder versuchen Sie bei einem steifen Problem ein implizites Verfahren.',

  'plot.zoomIn': 'Vergrößern',
  'plot.zoomOut': 'Verkleinern',
  'plot.reset': 'Zurücksetzen',
  'plot.preparing': 'Diagramm wird vorbereitet',
  'plot.stop': 'Stopp',
  'plot.cursor': 'Cursor',
  'plot.previousPoint': 'Vorheriger Punkt',
  'plot.nextPoint': 'Nächster Punkt',
  'plot.hideCursor': 'Cursor ausblenden',
  'plot.exact': 'exakt',
  'plot.error': 'Fehler',

  'graph.description': 'Graph von {names} über {letter}',
  'graph.log': 'Log y',
  'graph.errors': 'Fehler',
  'graph.allHidden': 'Alle Kurven sind ausgeblendet. Tippen Sie zum Einblenden auf einen Namen.',
  'graph.notPositive': 'Nicht positive Werte werden ausgelassen.',
  'graph.leavesFrame': '{name} verlässt den Ausschnitt und erreicht {value}.',

  'phase.description': 'Phasenebene mit {vertical} über {horizontal}',
  'phase.horizontal': 'Waagerechte Achse: {name}',
  'phase.vertical': 'Senkrechte Achse: {name}',
  'phase.equalScale': 'Maßstab 1:1',
  'phase.field': 'Feld',
  'phase.nullclines': 'Nullklinen',
  'phase.equilibria': 'Ruhelagen',
  'phase.clearOrbits': 'Orbits löschen',
  'phase.hint': 'Für einen weiteren Orbit gedrückt halten.',
  'phase.needsTwo': 'Kein Feld, keine Ruhelagen: Dafür sind genau zwei Gleichungen nötig.',
  'phase.needsAutonomous': 'Kein Feld, keine Ruhelagen: Die rechten Seiten hängen von {letter} ab.',
  'phase.tooMany': 'Zu viele Ruhelagen zum Markieren. Zoomen Sie hinein.',
  'phase.start': 'Start',
  'phase.end': 'Ende',
  'phase.eigenvalues': 'Eigenwerte: {values}',
  'kind.saddle': 'Sattelpunkt',
  'kind.stableNode': 'Stabiler Knoten',
  'kind.unstableNode': 'Instabiler Knoten',
  'kind.stableSpiral': 'Stabiler Strudel',
  'kind.unstableSpiral': 'Instabiler Strudel',
  'kind.centre': 'Zentrum der Linearisierung',
  'kind.degenerate': 'Entartete Ruhelage',
  'kind.line': 'Linie von Ruhelagen',

  'example.growth': 'Exponentielles Wachstum',
  'exampleNote.growth': 'Euler fällt mit jedem Schritt weiter hinter die exakte Kurve zurück.',
  'example.logistic': 'Logistisches Wachstum',
  'exampleNote.logistic': 'Eine Population nähert sich ihrer Kapazität von 100.',
  'example.cooling': 'Newtonsches Abkühlungsgesetz',
  'exampleNote.cooling': 'Kaffee von 90 °C nähert sich der Raumtemperatur von 20 °C.',
  'example.harmonic': 'Harmonischer Oszillator',
  'exampleNote.harmonic': 'Die Trapezregel hält den Orbit auf seinem Kreis.',
  'example.damped': 'Gedämpfter Oszillator',
  'exampleNote.damped': 'Reibung macht den Orbit zu einer Spirale nach innen.',
  'example.resonance': 'Resonanz',
  'exampleNote.resonance': 'Bei Anregung mit der Eigenfrequenz wächst die Amplitude immer weiter.',
  'example.pendulum': 'Pendel',
  'exampleNote.pendulum': 'Fast ganz oben losgelassen, schwingt es 2,5-mal langsamer.',
  'example.vanDerPol': 'Van-der-Pol-Oszillator',
  'exampleNote.vanDerPol': 'Eine kleine Auslenkung wächst zu einem Grenzzyklus der Amplitude 2.',
  'example.lotkaVolterra': 'Lotka–Volterra',
  'exampleNote.lotkaVolterra': 'Beute x und Räuber y durchlaufen einen geschlossenen Zyklus.',
  'example.lorenz': 'Lorenz-System',
  'exampleNote.lorenz': 'Ein chaotischer Orbit wechselt zwischen zwei Flügeln.',
  'example.stiff': 'Steife Gleichung, implizit',
  'exampleNote.stiff': 'Das implizite Euler-Verfahren bleibt bei großer Schrittweite stabil.',
  'example.unstable': 'Steife Gleichung, explizit',
  'exampleNote.unstable': 'Knapp über h = 0.04 schwingt Euler immer weiter aus.',
  'example.blowUp': 'Explodierende Lösung',
  'exampleNote.blowUp': 'y wird bei t = 1 unendlich, und die Rechnung stoppt kurz davor.',

  'error.badNumber': '{text} hat mehr als ein Dezimaltrennzeichen. Behalten Sie nur eines.',
  'error.bars': 'Betragsstriche lassen sich nicht verschachteln. Schreiben Sie abs(…) für das innere Paar.',
  'error.boundaryValue':
    'Bedingungen bei zwei Werten von {letter} ergeben ein Randwertproblem. Die App löst Anfangswertprobleme: Geben Sie alle beim selben {letter} an.',
  'error.cancels':
    'Der Faktor vor {name} ist 0, die Gleichung bestimmt diese Ableitung also nicht. Ändern Sie den Faktor.',
  'error.character':
    '„{text}“ hat hier keine Bedeutung. Verwenden Sie Zahlen, Namen, + - * / ^ und Klammern oder beginnen Sie einen Kommentar mit #.',
  'error.circular':
    '{name} ist durch sich selbst definiert. Geben Sie einem Namen in diesem Kreis einen eigenen Wert.',
  'error.comma':
    'Ein Komma gehört in eine Zahl wie 0,5, zwischen Argumente oder zwischen Angaben. Entfernen Sie es.',
  'error.comparison': 'Ein Vergleich wird als if(a < b, dann, sonst) geschrieben, darin mit Dezimalpunkten.',
  'error.conditionOrder': '{name} folgt aus der Gleichung und hat keinen Anfangswert. Entfernen Sie diesen.',
  'error.derivativeForm':
    "Schreiben Sie die Ableitung einer Variablen, etwa y'' oder d²y/dt². Führen Sie die Ableitung längerer Ausdrücke aus.",
  'error.derivativeTooHigh':
    'Die Ableitung {name} ist für diese Ordnung zu hoch. Verwenden Sie höchstens {highest} oder erhöhen Sie die Ordnung. Eine Potenz schreibt man y^2.',
  'error.emptyField': 'Geben Sie eine Zahl oder einen Ausdruck wie 2*pi ein.',
  'error.emptyInterval': 'Das Intervall endet, wo es beginnt. Wählen Sie ein anderes Ende.',
  'error.endsEarly': 'Der Ausdruck endet zu früh. Ergänzen Sie eine Zahl oder einen Namen.',
  'error.equalsSign': 'Dieses „=“ ist eines zu viel. Entfernen Sie es oder beginnen Sie eine neue Zeile.',
  'error.exactCount':
    'Geben Sie eine Zeile pro Variable an oder lassen Sie das Feld leer. Zeilen: {found}, Variablen: {wanted}.',
  'error.exactName':
    'Keine Gleichung hat die Variable {name}. Verwenden Sie einen Namen aus den Gleichungen.',
  'error.exponentOrProduct':
    'Ist {text} eine Exponentialschreibweise oder ein Produkt? Schreiben Sie {power} oder {product}.',
  'error.formulaArguments':
    '{name} lässt sich nur wie definiert verwenden: {head}. Schreiben Sie es für ein anderes Argument aus, oder {name}*(…) für ein Produkt.',
  'error.formulaHead':
    'In den Klammern einer Formel stehen {letter} oder Variablen der Aufgabe. Ersetzen Sie {name}.',
  'error.functionBrackets': '{name} braucht Klammern. Schreiben Sie {name}(…).',
  'error.functionPower':
    'Schreiben Sie diesen Exponenten nach der Klammer: {name}(…)^(…). Eine Umkehrfunktion schreiben Sie aus.',
  'error.intervalTooLong':
    'Das Intervall ist für die Rechnung zu lang. Rücken Sie seine Enden näher zusammen.',
  'error.letterTaken': '{name} ist die unabhängige Variable. Wählen Sie hier einen anderen Namen.',
  'error.lineTooLong': 'Eine Zeile fasst höchstens {limit} Zeichen. Kürzen Sie sie.',
  'error.log': 'log ist zweideutig. Verwenden Sie ln oder log10.',
  'error.longDash':
    'Manche Tastaturen machen aus zwei Minuszeichen „—“. Schreiben Sie die Zeichen getrennt: - -',
  'error.missingOperator': 'Vor {text} fehlt ein Operator. Ergänzen Sie einen, etwa * oder ^.',
  'error.missingValue': 'Vor „{text}“ fehlt eine Zahl oder ein Name. Ergänzen Sie eines von beiden.',
  'error.nameRepeated': '{name} ist zweimal angegeben. Benennen Sie eines um oder entfernen Sie es.',
  'error.nameTaken':
    'Der Name {name} ist durch eine eingebaute Konstante oder Funktion belegt. Wählen Sie einen anderen, etwa u.',
  'error.negative': 'Dieser Wert darf nicht negativ sein. Geben Sie 0 oder mehr ein.',
  'error.noDerivative':
    "Es gibt noch keine Ableitung. Ergänzen Sie eine Gleichung oder einen Strich: {name}' = …",
  'error.noEquation': "Geben Sie eine Gleichung ein, etwa y' = x - 2y.",
  'error.noEquationFor': '{derivative} gehört zu keiner Variablen. Geben Sie {name} eine eigene Gleichung.',
  'error.noTolerance': 'rtol und atol dürfen nicht beide 0 sein. Erhöhen Sie einen der Werte.',
  'error.notConstant':
    'Hier wird eine Konstante erwartet, doch {name} ist veränderlich. Entfernen Sie {name}.',
  'error.notFinite':
    'Das ist keine endliche Zahl. Suchen Sie nach einer Division durch null, einem Überlauf oder einem undefinierten Funktionswert.',
  'error.notLinear':
    'Die Gleichung ist nicht linear in {name} und kann dafür mehrere Lösungen haben. Schreiben Sie sie als {name} = …',
  'error.numberTooLarge': 'Das ist keine endliche Zahl. Bleiben Sie unter 1.8e308.',
  'error.oneArgument': '{name} erwartet ein Argument. Schreiben Sie {name}(…).',
  'error.oneName': '{name} wird als ein Name gelesen. Für ein Produkt schreiben Sie {product}.',
  'error.otherAlphabet':
    '{name} sieht aus wie {cure}, stammt aber aus einem anderen Alphabet. Wechseln Sie die Tastatur und tippen Sie es neu.',
  'error.otherCase':
    'Unbekannter Name {name}, nicht dasselbe wie {other}. Tippen Sie ihn neu oder geben Sie ihm einen Wert, etwa {name} = 1.',
  'error.otherLetter':
    'Unbekannter Name {name}. Die unabhängige Variable ist {letter}, und es gibt nur eine.',
  'error.prime':
    '{name} kann hier nicht stehen, da die eigene Gleichung diese Ableitung bestimmt. Setzen Sie deren rechte Seite ein.',
  'error.productOrName':
    'Ist {text} ein Produkt oder ein Name? Schreiben Sie {product} oder benennen Sie {name} um.',
  'error.semicolon':
    '„;“ trennt Angaben. Schließen Sie erst die Klammer oder setzen Sie ein Komma zwischen Argumente.',
  'error.statementForm':
    "Schreiben Sie eine Gleichung wie y' = -ky, eine Konstante wie k = 2 oder einen Anfangswert wie y(0) = 1.",
  'error.stepBelowPrecision':
    'h ist für gleichmäßige Schritte in dieser Größenordnung zu klein. Verwenden Sie h = {cure} oder mehr.',
  'error.stepNotPositive':
    'h muss größer als 0 sein. Um rückwärts zu integrieren, wählen Sie das Ende kleiner als den Anfang.',
  'error.thousandOrOne':
    'Trennt das Komma in {text} Tausender oder Dezimalstellen ab? Schreiben Sie {whole} oder {decimal}.',
  'error.tooDeep':
    'Klammern, Vorzeichen und Potenzen lassen sich höchstens {limit} Ebenen tief schachteln. Vereinfachen Sie den Ausdruck.',
  'error.tooManyEquations':
    'Die Grenze liegt bei {limit} Gleichungen, eine der Ordnung n zählt n-fach. Entfernen Sie die übrigen.',
  'error.tooManyStatements':
    'Die Grenze liegt bei insgesamt {limit} Gleichungen, Konstanten, Formeln und Anfangswerten. Entfernen Sie einige.',
  'error.tooManySteps':
    'Dafür sind mehr als die erlaubten {limit} Schritte nötig. Verwenden Sie h = {cure} oder mehr oder erhöhen Sie die Höchstzahl in den Einstellungen.',
  'error.twoArguments':
    '{name} erwartet zwei Argumente, wie in {name}(a, 0.5). Schreiben Sie Dezimalzahlen darin mit Punkt.',
  'error.twoLetters':
    'Sowohl {one} als auch {other} stehen als unabhängige Variable. Verwenden Sie überall dieselbe.',
  'error.twoReadings': '{text} lässt sich auf zwei Arten lesen. Schreiben Sie {one} oder {other}.',
  'error.unclosedBracket': 'Diese Klammer wird nicht geschlossen. Ergänzen Sie „{closer}“.',
  'error.unit':
    'Werte haben hier keine Einheiten. Schreiben Sie # vor {name} für einen Kommentar oder * für ein Produkt.',
  'error.unknownFunction':
    'Unbekannter Name {name}. Definieren Sie ihn als Formel, {name}({letter}) = …, oder für ein Produkt als Konstante, {name} = …',
  'error.unknownMethod': 'Dieses Verfahren ist unbekannt. Wählen Sie eines der acht.',
  'error.unknownName':
    'Unbekannter Name {name}. Geben Sie ihm einen Wert, etwa {name} = 1, oder eine Gleichung.',
  'error.unknownNameTry': 'Unbekannter Name {name}. Versuchen Sie {cure}.',
  'error.unopenedBracket': 'Diese Klammer wurde nicht geöffnet. Entfernen Sie sie oder ergänzen Sie „(“.',
  'error.unused': 'Die Konstante {name} wird nirgends verwendet.',
  'error.variableBracket':
    '{name}(…) könnte „{name} von“ heißen, wie bei einer Verzögerung. Schreiben Sie {name}*(…) für ein Produkt oder nur {name}.',
  'error.variableInExact': 'Eine exakte Lösung hängt nur von {letter} ab. Entfernen Sie {name}.',
  'error.writeAs': '„{text}“ hat hier keine Bedeutung. Schreiben Sie {cure}.',
};
