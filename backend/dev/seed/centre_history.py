"""The past visits and requests from which a seeded centre's rating and reply time are measured."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import count
from random import Random
from uuid import uuid4

from dev.seed.centre_data import PEOPLE, CentreRecord
from esen.models.appointments import Appointment, AppointmentStatus
from esen.models.centres import Service
from esen.models.requests import (
    Offer,
    OfferStatus,
    QuoteRequest,
    RequestStatus,
    RequestTarget,
    TargetStatus,
)
from esen.models.reviews import Review
from esen.models.users import User
from esen.services.transaction import Transaction

HISTORY_DAYS = 400
REQUEST_LIFETIME = timedelta(days=14)
# 10:00, 11:00, 14:00 and 15:00 in Istanbul, when every seeded centre is open on a weekday.
VISIT_HOURS_UTC = (7, 8, 11, 12)


@dataclass
class CentreHistory:
    transaction: Transaction
    record: CentreRecord
    services: list[Service]
    patients: list[User]
    random: Random

    async def seed_reviews(self) -> None:
        past_days = (self.transaction.now - timedelta(days) for days in range(3, HISTORY_DAYS))
        weekdays = [day for day in past_days if day.weekday() < 5]
        visit_days = sorted(self.random.sample(weekdays, self.record.review_count))
        visits = [self._build_visit(day) for day in visit_days]
        await self.transaction.insert(*visits)
        ratings = self._distribute_ratings()
        await self.transaction.insert(*map(self._build_review, visits, ratings, count()))

    async def seed_answered_requests(self) -> None:
        if not self.record.reply_minutes:
            return
        service = next(service for service in self.services if service.price_min)
        for index, complaint in enumerate(PEOPLE["complaints"]):
            sent_at = self.transaction.now - timedelta(days=20 + 9 * index)
            request = QuoteRequest(
                client_id=uuid4(),
                patient_id=self.random.choice(self.patients).id,
                complaint=complaint,
                area_id=service.area_id,
                status=RequestStatus.EXPIRED,
                created_at=sent_at,
                expires_at=sent_at + REQUEST_LIFETIME,
            )
            await self.transaction.insert(request)
            await self.transaction.insert(*self._build_response(request, service))

    def _distribute_ratings(self) -> list[int]:
        """Starts from five stars each, and removes stars until the mean is `record.rating`."""
        ratings = [5] * self.record.review_count
        while sum(ratings) > round(self.record.rating * len(ratings)):
            index = self.random.randrange(len(ratings))
            ratings[index] = max(ratings[index] - 1, 2)
        return ratings

    def _build_visit(self, day: datetime) -> Appointment:
        service = self.random.choice(self.services)
        hour = self.random.choice(VISIT_HOURS_UTC)
        starts_at = day.replace(hour=hour, minute=0, second=0, microsecond=0)
        return Appointment(
            client_id=uuid4(),
            patient_id=self.random.choice(self.patients).id,
            centre_id=service.centre_id,
            service_id=service.id,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=service.duration_min),
            status=AppointmentStatus.COMPLETED,
            created_at=starts_at - timedelta(days=5),
            confirmed_at=starts_at - timedelta(days=4),
            closed_at=starts_at + timedelta(minutes=service.duration_min),
        )

    def _build_review(self, visit: Appointment, rating: int, index: int) -> Review:
        texts = PEOPLE["reviews"][str(rating)]
        review = Review(
            appointment_id=visit.id,
            patient_id=visit.patient_id,
            centre_id=visit.centre_id,
            rating=rating,
            text=texts[index % len(texts)],
            created_at=visit.ends_at + timedelta(days=1),
        )
        if rating < 5 and review.text:
            review.reply = PEOPLE["replies"][self.record.language]
            review.replied_at = review.created_at + timedelta(hours=5)
        return review

    def _build_response(
        self, request: QuoteRequest, service: Service
    ) -> tuple[RequestTarget, Offer]:
        delay = timedelta(minutes=self.record.reply_minutes * self.random.uniform(0.9, 1.1))
        responded_at = request.created_at + delay
        target = RequestTarget(
            request_id=request.id,
            centre_id=service.centre_id,
            status=TargetStatus.OFFERED,
            created_at=request.created_at,
            access_ends_at=request.expires_at,
            previewed_at=responded_at,
            seen_at=responded_at,
            responded_at=responded_at,
        )
        offer = Offer(
            client_id=uuid4(),
            request_id=request.id,
            centre_id=service.centre_id,
            price_min=service.price_min or Decimal(0),
            price_max=service.price_max or Decimal(0),
            currency=service.currency,
            valid_until=request.expires_at.date(),
            expires_at=request.expires_at,
            status=OfferStatus.EXPIRED,
            created_at=responded_at,
        )
        return target, offer
