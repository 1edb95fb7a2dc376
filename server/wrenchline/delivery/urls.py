from wrenchline.core.routers import RecordRouter
from wrenchline.delivery.views import OrderDeliveryViewSet

router = RecordRouter()
router.register("orders", OrderDeliveryViewSet)

urlpatterns = router.urls
