package homebasis.http

import ch.qos.logback.classic.Logger
import ch.qos.logback.classic.spi.ILoggingEvent
import ch.qos.logback.classic.spi.ThrowableProxyUtil
import ch.qos.logback.core.read.ListAppender
import homebasis.support.TestServer
import homebasis.support.generateEmail
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldContain
import io.kotest.matchers.string.shouldNotContain
import io.mockk.clearMocks
import io.mockk.every
import io.mockk.spyk
import org.slf4j.LoggerFactory

class LoggingTest : FunSpec({
    val server = autoClose(TestServer(wrapMailer = { spyk(it) }))

    fun captureLog(block: () -> Unit): String {
        val rootLogger = LoggerFactory.getLogger(Logger.ROOT_LOGGER_NAME) as Logger
        val appender = ListAppender<ILoggingEvent>().apply { start() }
        rootLogger.addAppender(appender)
        try {
            block()
        } finally {
            rootLogger.detachAppender(appender)
        }
        return appender.list.joinToString("\n") { it.formattedMessage + ThrowableProxyUtil.asString(it.throwableProxy) }
    }

    afterTest { clearMocks(server.mailer) }

    test("an account's whole life cycle logs nothing") {
        val log = captureLog {
            val user = server.signUp()
            server.signIn(user.email, "wrong")
            server.requestMail("password-reset", user.email)
            val property = user.createProperty()
            property.downloadFile(property.createUploadedDocument())
            user.deleteAccount()
        }

        log shouldBe ""
    }

    test("malformed requests log nothing") {
        val property = server.signUp().createProperty()
        val jsonClient = server.client.withHeader("Content-Type", "application/json")

        val log = captureLog {
            property.pushRows(property.buildChild("expenses", "amountCents" to "private"))
            jsonClient.sendRequest("POST /auth/sign-in", """{"password":private}""".toByteArray())
            server.client.openRequest("GET /mail-link?token=private%zz").readStatus()
            server.client.openRequest("GET /health", "Authorization" to "private\u0000").readStatus()
        }

        log shouldBe ""
    }

    test("a database error is logged without the row") {
        val property = server.signUp().createProperty()
        server.executeSql("ALTER TABLE expenses ADD CHECK (title::integer > 0)")

        val log = captureLog { property.pushRows(property.buildChild("expenses", "title" to "Wheelchair ramp")) }

        log shouldContain "SQLSTATE 22P02"
        log shouldNotContain "Wheelchair"
    }

    test("an unexpected exception is logged without its message") {
        val email = generateEmail()
        every { server.mailer.sendMail(any()) } throws IllegalStateException(email)

        val log = captureLog { server.postJson("/auth/magic-link", "email" to email).shouldHaveStatus(500) }

        log shouldContain "IllegalStateException"
        log shouldNotContain email
    }
})
