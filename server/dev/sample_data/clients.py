"""The sample clients. All names are invented."""

from dataclasses import dataclass
from enum import Enum, auto

from anyascii import anyascii

from dev.sample_data.logins import EXPIRED_INVITE_CODE, PENDING_INVITE_CODE, SAMPLE_LOGINS
from dev.sample_data.visits import REFERRED_VISITS, STANDARD_VISITS, UNREFERRED_VISITS, Visit
from kiem.models.user import Language
from kiem.schemas.dossiers import InviteState


class Deviation(Enum):
    """What is unusual about a client's last or next appointment."""

    LAST_NO_SHOW = auto()
    LAST_STILL_PLANNED = auto()
    NEXT_CANCELLED = auto()
    NEXT_MOVED = auto()
    NEXT_UNSHARED = auto()


@dataclass(frozen=True)
class SampleClient:
    given_name: str
    family_name: str
    gestational_days: int
    language: Language = Language.NL
    invite_state: InviteState = InviteState.ACCEPTED
    invite_code: str | None = None
    deviation: Deviation | None = None
    visits: tuple[Visit, ...] = STANDARD_VISITS
    label: str = ""
    visible: bool = True
    is_archived: bool = False

    @property
    def email(self) -> str:
        return f"{anyascii(self.given_name).split()[0].lower()}@example.org"

    @property
    def is_documented_login(self) -> bool:
        return self.email in SAMPLE_LOGINS


LINDE_CLIENTS = [
    SampleClient("Sanne", "de Vries", 143),
    SampleClient("Elif", "Yılmaz", 195, visits=UNREFERRED_VISITS, deviation=Deviation.NEXT_MOVED),
    SampleClient("Eva", "Mulder", 330, is_archived=True),
    SampleClient("Tessa", "van Dam", 372, is_archived=True),
    SampleClient(
        "Maud", "Jansen", 57, invite_state=InviteState.SENT, invite_code=PENDING_INVITE_CODE
    ),
    SampleClient(
        "Vera", "van ’t Hof", 79, invite_state=InviteState.EXPIRED, invite_code=EXPIRED_INVITE_CODE
    ),
    SampleClient("Li Na", "Chen", 61, Language.ZH, InviteState.SENT),
    SampleClient("Olena", "Shevchenko", 105, Language.UK, InviteState.UNDELIVERED),
    SampleClient("Yara", "Pinas", 55, invite_state=InviteState.SENDING),
    SampleClient("Femke", "Dijkstra", 66, invite_state=InviteState.BLOCKED),
    SampleClient("Roos", "Kuipers", 72, invite_state=InviteState.REVOKED),
    SampleClient("Iris", "Brouwer", 50, invite_state=InviteState.NONE, visible=False),
    SampleClient("Amira", "El Idrissi", 270, Language.AR),
    SampleClient("Zofia", "Kowalska", 232, Language.PL),
    SampleClient("Anouk", "Smit", 262, deviation=Deviation.LAST_STILL_PLANNED),
    SampleClient("Chloé", "Lefèvre", 166, Language.FR),
    SampleClient("Noor", "van den Berg", 88, deviation=Deviation.NEXT_UNSHARED),
    SampleClient("Lucía", "Fernández", 213, Language.ES),
    SampleClient("Hannah", "Schäfer", 134, Language.DE),
    SampleClient("Priya", "Ramdin", 248, deviation=Deviation.NEXT_CANCELLED),
    SampleClient("Fleur", "de Boer", 116),
    SampleClient("Aoife", "O’Connell", 186, Language.EN),
    SampleClient("Zeynep", "Şahin", 277, Language.TR),
    SampleClient("Marloes", "Postma", 152, deviation=Deviation.LAST_NO_SHOW),
    SampleClient("Naomi", "Martina", 226),
    SampleClient("Julia", "Verhoeven", 95),
    SampleClient("Imane", "Benali", 255),
    SampleClient("Daniëlle", "Koster", 201, deviation=Deviation.LAST_STILL_PLANNED),
    SampleClient("Merel", "van Leeuwen-de Wit", 241),
    SampleClient("Esmée", "Willems", 172),
    SampleClient("Selam", "Tesfay", 139, Language.EN),
    SampleClient("Lieke", "Hoekstra", 266),
    SampleClient("Ayla", "Demir", 110),
    SampleClient("Nienke", "Veenstra", 219),
    SampleClient("Isa", "Meijer", 192),
    SampleClient("Karlijn", "Peeters", 236),
    SampleClient("Dewi", "Santoso", 258),
]
BAKEN_CLIENTS = [
    SampleClient("Elif", "Yılmaz", 195, visits=REFERRED_VISITS, label="Echo’s en groei"),
    SampleClient("Bente", "Schouten", 82),
    SampleClient("Hafsa", "Aydın", 164),
    SampleClient("Suus", "van Beek", 251),
    SampleClient("Mila", "Jacobs", 59, invite_state=InviteState.SENT),
]
MAASZICHT_CLIENTS = [
    SampleClient("Jade", "Monteiro", 74),
    SampleClient("Sofie", "de Graaf", 178),
    SampleClient("Nadia", "Haddad", 244, Language.AR),
]
