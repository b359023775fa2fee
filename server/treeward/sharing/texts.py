"""The wording of the share pages."""

from treeward.languages import Language

# Each value is the English and the German text, in the syntax of `str.format`.
TEXTS = {
    "openInApp": ("Open in app", "In der App öffnen"),
    "about": (
        "Treeward is the app with which neighbours map their trees and look after them together.",
        "Mit Treeward kartieren Nachbarn ihre Bäume und kümmern sich gemeinsam um sie.",
    ),
    "tree.label": ("On the tree map", "Auf der Baumkarte"),
    "tree.unknown": ("Unknown tree", "Unbekannter Baum"),
    "tree.guarded": (
        "A neighbour looks after this tree. It takes up about {co2_kg} kg of CO₂ a year.",
        "Jemand aus der Nachbarschaft kümmert sich um diesen Baum. "
        "Er bindet etwa {co2_kg} kg CO₂ im Jahr.",
    ),
    "tree.unguarded": (
        "This tree is looking for a guardian. It takes up about {co2_kg} kg of CO₂ a year.",
        "Dieser Baum sucht eine Patenschaft. Er bindet etwa {co2_kg} kg CO₂ im Jahr.",
    ),
    "report.label": ("Reported by a neighbour", "Aus der Nachbarschaft gemeldet"),
    "report.noNote": (
        "See where it is on the Treeward map.",
        "Sieh auf der Treeward-Karte nach, wo es ist.",
    ),
    "report.dumping": ("Illegal dumping", "Wilder Müll"),
    "report.hazard": ("Dangerous tree", "Gefährlicher Baum"),
    "report.ragweed": ("Ragweed", "Ambrosia"),
    "report.open": ("Awaiting check", "Wartet auf Prüfung"),
    "report.verified": ("Verified", "Bestätigt"),
    "report.resolved": ("Resolved", "Erledigt"),
    "planting.label": ("Newly planted", "Frisch gepflanzt"),
    "planting.description": (
        "A neighbour planted this tree on {day:%d/%m/%Y}.",
        "Jemand aus der Nachbarschaft hat diesen Baum am {day:%d.%m.%Y} gepflanzt.",
    ),
    "post.label": ("From the neighbourhood", "Aus der Nachbarschaft"),
    "post.title": ("Post by {name}", "Beitrag von {name}"),
    "unnamedUser": ("A ranger", "Ein Ranger"),
    "invite.label": ("Invitation", "Einladung"),
    "invite.title": ("{name} invites you to Treeward", "{name} lädt dich zu Treeward ein"),
    "invite.description": (
        "Enter this code in the app to become friends. You then both earn more eco-tokens.",
        "Gib diesen Code in der App ein, um euch anzufreunden. Dann verdient ihr beide mehr EIT.",
    ),
    "game.flight": ("Acorn Flight", "Eichelflug"),
    "game.waste": ("Hedgehog Sort", "Igel räumt auf"),
    "game.leaf": ("Find the Leaf", "Finde das Blatt"),
    "game.size": ("Guess the Size", "Wie groß?"),
    "challenge.title": ("{name} challenges you!", "{name} fordert dich heraus!"),
    "challenge.description": (
        "Can you beat a score of {score} in {game}? Play in your browser, without the app.",
        "Schaffst du bei „{game}“ mehr als {score}? Spiel im Browser, ganz ohne App.",
    ),
    "challenge.score": ("To beat: {score}", "Zu schlagen: {score}"),
    "challenge.play": ("Play now", "Jetzt spielen"),
    "challenge.expired.title": ("This challenge is over", "Diese Herausforderung ist vorbei"),
    "challenge.expired.description": (
        "Challenges last seven days, and this one has expired. Ask your friend for a new link.",
        "Herausforderungen gelten sieben Tage, und diese ist abgelaufen. "
        "Bitte um einen neuen Link.",
    ),
    "deleted.title": ("This was deleted", "Das wurde gelöscht"),
    "deleted.description": (
        "Its author or a moderator removed it. There is more to find on the map.",
        "Es wurde von der Person, die es erstellt hat, oder von der Moderation entfernt. "
        "Auf der Karte gibt es mehr zu entdecken.",
    ),
    "missing.title": ("This is not available", "Das ist nicht verfügbar"),
    "missing.description": (
        "The link may be incomplete, or the item is not public at the moment.",
        "Vielleicht ist der Link unvollständig, oder der Eintrag ist gerade nicht öffentlich.",
    ),
}


def translate_text(language: Language, key: str, **values: object) -> str:
    english_text, german_text = TEXTS[key]
    return (german_text if language == "de" else english_text).format(**values)
