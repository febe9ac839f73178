"""The areas, tags and icons that describe a task."""

from enum import StrEnum


class Area(StrEnum):
    CHORES = "chores"
    PARENTING = "parenting"
    ERRANDS = "errands"
    EMOTIONAL = "emotional"
    ADMIN = "admin"
    OTHER = "other"


class Tag(StrEnum):
    CARE = "care"
    RHYTHM = "rhythm"
    PRESENCE = "presence"


class TaskIcon(StrEnum):
    DISHES = "dishes"
    COOKING = "cooking"
    LAUNDRY = "laundry"
    CLEANING = "cleaning"
    BATHROOM = "bathroom"
    BED = "bed"
    TRASH = "trash"
    GARDEN = "garden"
    PLANTS = "plants"
    REPAIR = "repair"
    PET = "pet"
    CAR = "car"
    GROCERIES = "groceries"
    SHOPPING = "shopping"
    PARCEL = "parcel"
    BABY = "baby"
    BATH = "bath"
    BEDTIME = "bedtime"
    SCHOOL = "school"
    READING = "reading"
    PLAY = "play"
    HEALTH = "health"
    CALL = "call"
    MESSAGE = "message"
    SUPPORT = "support"
    GIFT = "gift"
    CELEBRATION = "celebration"
    CALENDAR = "calendar"
    MONEY = "money"
    PAPERWORK = "paperwork"
    RESEARCH = "research"
    TRAVEL = "travel"
    TECH = "tech"
    SNOW = "snow"
    VISIT = "visit"
    HOME = "home"
    OTHER = "other"


GENERIC_ICON_BY_AREA = {
    Area.CHORES: TaskIcon.HOME,
    Area.PARENTING: TaskIcon.BABY,
    Area.ERRANDS: TaskIcon.SHOPPING,
    Area.EMOTIONAL: TaskIcon.SUPPORT,
    Area.ADMIN: TaskIcon.PAPERWORK,
    Area.OTHER: TaskIcon.OTHER,
}
